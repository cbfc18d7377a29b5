const ROLE_NAMES = {
  firstAid: 'First aid',
  aed: 'AED',
  medicine: 'Medicine',
  coordinator: 'Coordinator',
};

/** Each person gets an origin, and so a session, of their own. */
function originFor(address) {
  if (!/^(.*localhost|127\.0\.0\.1)$/.test(location.hostname))
    return location.origin;
  const label = address
    .replace('@school.example', '')
    .replace(/[^a-z\d]+/g, '-')
    .slice(0, 60);
  return `http://${label}.localhost:${location.port}`;
}

function fill(templateId, texts) {
  const element = document
    .getElementById(templateId)
    .content.firstElementChild.cloneNode(true);
  for (const slot of element.querySelectorAll('[data-text]'))
    slot.textContent = texts[slot.dataset.text];
  return element;
}

function personCard({ displayName, email, isAdmin, roles }) {
  const duties = roles.map(role => ROLE_NAMES[role]);
  if (isAdmin) duties.unshift('Administrator');
  const card = fill('person', {
    name: displayName,
    initials: displayName
      .split(' ', 2)
      .map(([letter]) => letter)
      .join(''),
    duties: duties.join(', ') || 'Teacher',
  });
  card.dataset.kind = isAdmin ? 'admin' : roles.length ? 'responder' : 'staff';
  card.href = `${originFor(email)}/dev/sign-in?as=${encodeURIComponent(email)}`;
  return card;
}

function siteSection(people) {
  const section = fill('site', people[0]);
  section.querySelector('.people').append(...people.map(personCard));
  return section;
}

function mailRow(mail) {
  const row = fill('mail', mail);
  const { pathname, hash } = new URL(mail.link);
  row.querySelector('a').href = originFor(mail.to) + pathname + hash;
  return row;
}

function show({ people, inviteCode, mails }) {
  const bySite = Map.groupBy(people, person => person.mainSiteId);
  document
    .getElementById('sites')
    .replaceChildren(...[...bySite.values()].map(siteSection));
  document.getElementById('mails').replaceChildren(...mails.map(mailRow));
  document.getElementById('invite').textContent = inviteCode;
}

let shown;

async function refresh() {
  const overview = await fetch('/dev/overview').then(
    response => response.ok && response.text(),
    () => false
  );
  document.getElementById('stopped').hidden = !!overview;
  if (overview && overview !== shown) show(JSON.parse((shown = overview)));
  setTimeout(refresh, 1500);
}

document.getElementById('newcomer').href = `${originFor('newcomer')}/app/`;
refresh();
