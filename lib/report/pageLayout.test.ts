import { getPageLayout } from './pageLayout';

test.each(['US', 'CA', 'MX', 'PH'])('uses US Letter in %s', (regionCode) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width: 612, height: 792 });
});

test.each(['GB', 'DE', 'AU', 'IN'])('uses A4 in %s', (regionCode) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width: 595, height: 842 });
});
