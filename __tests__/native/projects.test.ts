import { readdirSync, readFileSync } from 'node:fs';
import { fonts } from '../../src/config/theme';

const releasePlist = readFileSync('ios/Spotlot/Info.plist', 'utf8');
const debugPlist = readFileSync('ios/Spotlot/Debug/Info.plist', 'utf8');

it('keeps the release Info.plist equal to the debug one without its cleartext exception', () => {
  const transportSecurityEntry = /\t<key>NSAppTransportSecurity<\/key>.*?<\/dict>\n/s;

  expect(releasePlist).toBe(debugPlist.replace(transportSecurityEntry, ''));
});

it.each(Object.values(fonts))('links the font %s into both native projects', fontName => {
  expect(releasePlist).toContain(`${fontName}.ttf`);
  expect(readdirSync('android/app/src/main/assets/fonts')).toContain(`${fontName}.ttf`);
});

it('compiles the scene delegate that Info.plist names', () => {
  const [, className] = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(releasePlist);

  expect(readFileSync('ios/Spotlot.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `/* ${className}.swift in Sources */,`,
  );
});

it("allows the navigator's statusBarStyle option on iOS", () => {
  expect(releasePlist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
});
