import { describeApi } from '@/dev/openApi';
import published from '@/docs/openapi.json';

test('the published API description is current (`npm run openapi` remakes it)', () => {
  expect(published).toEqual(describeApi());
});

test('every reference in it leads somewhere', () => {
  const names = JSON.stringify(published).match(/(?<="\$ref":")[^"]+/g);
  expect(new Set(names)).toEqual(
    new Set(
      Object.keys(published.components.schemas).map(
        name => `#/components/schemas/${name}`
      )
    )
  );
});
