import { expect, test } from './support';
import { acceptedEmergency, button, reportOn } from './support/rescue';

const ZOOMED_VIEWPORTS = {
  'a desktop at 200% zoom': { width: 640, height: 400 },
  'a phone at 150% zoom': { width: 240, height: 427 },
};

for (const [name, viewport] of Object.entries(ZOOMED_VIEWPORTS)) {
  test.describe(name, () => {
    test.use({ viewport });

    test('an SOS can be raised, accepted and reported', async ({ world }) => {
      const { anna, bruno } = await acceptedEmergency(world);

      await button(bruno, 'Record: Arrived').click();

      await expect(reportOn(anna)).toContainText('Arrived');
    });
  });
}
