import {
  buildSiteLink,
  parseSiteLink,
} from '../../src/services/sites/siteLinks';

it.each([
  'tallygate://site/K7M4QX',
  'tallygate://site/k7m4qx/',
  'https://example.com/tallygate/s/K7M4QX?source=sms',
  buildSiteLink('http://192.168.1.20:8080', 'K7M4QX'),
])('reads the code of %s', url => {
  expect(parseSiteLink(url)).toBe('K7M4QX');
});

it.each([
  'tallygate://site/K7M4Q',
  'tallygate://site/K7M4QXX',
  'tallygate://settings/K7M4QX',
  'https://example.com/?next=/s/K7M4QX',
])('ignores %s', url => {
  expect(parseSiteLink(url)).toBeNull();
});
