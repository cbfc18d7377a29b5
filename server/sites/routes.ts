import { isDeepStrictEqual } from 'node:util';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { changeSchool } from '../schools/announce';
import { setTeam } from '../members/teams';
import { archiveSite } from './archive';
import { findSite, requireOpenSite } from './find';
import { sitesOf } from './rows';
import { blankSite, saveSite } from './save';

export function siteRoutes(api: Api, ctx: ServerContext): void {
  const { db } = ctx;

  api.on('GET /sites', ({ member }) => ({
    rows: sitesOf(db, member.schoolId),
  }));

  api.on('POST /sites', ({ member, body }) => {
    const site = { ...blankSite(member.schoolId, body.name), ...body };
    changeSchool(ctx, member.schoolId, () => {
      saveSite(db, site);
      recordChange(ctx, member, 'siteCreated', { subject: site.name });
    });
    return site;
  });

  api.on('PATCH /sites/:id', ({ member, params, body }) => {
    const before = findSite(db, member.schoolId, params.id);
    const site = { ...before, ...body };
    changeSchool(ctx, member.schoolId, () => {
      saveSite(db, site);
      if (site.name !== before.name) {
        recordChange(ctx, member, 'siteRenamed', {
          subject: before.name,
          values: [site.name],
        });
      }
      if (!isDeepStrictEqual(site, { ...before, name: site.name })) {
        recordChange(ctx, member, 'siteEdited', { subject: site.name });
      }
    });
    return site;
  });

  api.on('POST /sites/:id/archive', ({ member, params, body }) => {
    const site = findSite(db, member.schoolId, params.id);
    if (site.archived) return site;
    changeSchool(ctx, member.schoolId, () => {
      archiveSite(db, site, body.moveToSiteId);
      recordChange(ctx, member, 'siteArchived', { subject: site.name });
    });
    return { ...site, archived: true };
  });

  api.on('POST /sites/:id/restore', ({ member, params }) => {
    const before = findSite(db, member.schoolId, params.id);
    if (!before.archived) return before;
    const site = { ...before, archived: false };
    changeSchool(ctx, member.schoolId, () => {
      saveSite(db, site);
      recordChange(ctx, member, 'siteRestored', { subject: site.name });
    });
    return site;
  });

  api.on('PUT /sites/:id/coordinators', ({ member, params, body }) => {
    const site = findSite(db, member.schoolId, params.id);
    requireOpenSite(db, member.schoolId, 'id', site.id);
    changeSchool(ctx, member.schoolId, () => {
      if (setTeam(db, 'coordinators', site, body.memberIds)) {
        recordChange(ctx, member, 'coordinatorsSet', {
          subject: site.name,
          count: body.memberIds.length,
        });
      }
    });
    return body;
  });
}
