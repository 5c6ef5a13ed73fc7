import { createMapPage } from '@/components/map/createMapPage';

test('the script URL cannot break out of its attribute', () => {
  expect(createMapPage('https://maps.example/?a=1&b="><img>')).toContain(
    '?a=1&amp;b=&quot;&gt;&lt;img&gt;"',
  );
});
