import { readFileSync } from 'node:fs';
import { version } from '../../app.json';
import { colorsByScheme } from '../../src/themes/colors';
import { fonts } from '../../src/themes/typography';

const xcodeProject = readFileSync(
  'ios/Tallygate.xcodeproj/project.pbxproj',
  'utf8',
);

it('gives the iOS app the version in app.json', () => {
  expect(new Set(xcodeProject.match(/MARKETING_VERSION = [^;]+/g))).toEqual(
    new Set([`MARKETING_VERSION = ${version}`]),
  );
});

it('names a scene delegate in Info.plist that the iOS app defines', () => {
  const [, className] = readFileSync('ios/Tallygate/Info.plist', 'utf8').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );

  expect(readFileSync('ios/Tallygate/AppDelegate.swift', 'utf8')).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

it.each(Object.values(fonts))('packages and registers %s on iOS', fontName => {
  expect(xcodeProject).toContain(`${fontName}.ttf in Resources`);
  expect(readFileSync('ios/Tallygate/Info.plist', 'utf8')).toContain(
    `<string>${fontName}.ttf</string>`,
  );
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])(
  "gives the Android splash the %s theme's background",
  (scheme, directory) => {
    expect(
      readFileSync(`android/app/src/main/res/${directory}/colors.xml`, 'utf8'),
    ).toContain(
      `<color name="background">${colorsByScheme[scheme].background}</color>`,
    );
  },
);
