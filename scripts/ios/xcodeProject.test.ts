import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { appIconBackgrounds } from './appIcons';
import { iosDirectory, listFiles, rootDirectory } from './paths';

const project = XcodeProject.open(path.join(iosDirectory, 'Redcrest.xcodeproj/project.pbxproj'));
const iconIds = Object.keys(appIconBackgrounds);

function getTarget(targetName: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(candidate => candidate.props.name === targetName);
  assert.ok(target && PBXNativeTarget.is(target), `the project has no native target ${targetName}`);
  return target;
}

function listPhaseFiles(targetName: string, phaseType: 'Sources' | 'Resources' | 'CopyFiles'): string[] {
  return getTarget(targetName)
    .props.buildPhases.filter(phase => phase.props.isa === `PBX${phaseType}BuildPhase`)
    .flatMap(phase => phase.props.files)
    .flatMap(({ props: { fileRef } }) =>
      fileRef && PBXFileReference.is(fileRef) ? fileRef.getRealPath() : [],
    )
    .sort();
}

function listBundledFonts(targetName: string): string[] {
  return listPhaseFiles(targetName, 'Resources').filter(filePath => filePath.endsWith('.ttf'));
}

function listBuildSettings(targetName: string) {
  const { buildConfigurations } = getTarget(targetName).props.buildConfigurationList.props;
  return buildConfigurations.map(configuration => configuration.props.buildSettings);
}

function readIosFile(relativePath: string): string {
  return readFileSync(path.join(iosDirectory, relativePath), 'utf8');
}

const ENTITLEMENTS_BY_TARGET = {
  Redcrest: ['aps-environment', 'com.apple.developer.applesignin', 'com.apple.security.application-groups'],
  GameActivity: ['com.apple.security.application-groups'],
};

for (const [targetName, expectedEntitlements] of Object.entries(ENTITLEMENTS_BY_TARGET)) {
  test(`${targetName} compiles its own and the shared sources`, () => {
    assert.deepEqual(
      listPhaseFiles(targetName, 'Sources'),
      listFiles([targetName, 'Shared'], /\.(swift|mm?)$/),
    );
  });

  test(`${targetName} bundles its resources`, () => {
    assert.deepEqual(
      listPhaseFiles(targetName, 'Resources').filter(filePath => !filePath.endsWith('.ttf')),
      listFiles([targetName], /\.(xcassets|storyboard|xcprivacy)$/),
    );
  });

  test(`${targetName} registers its fonts in Info.plist`, () => {
    assert.deepEqual(
      readIosFile(`${targetName}/Info.plist`)
        .match(/[\w-]+\.ttf/g)
        ?.sort(),
      listBundledFonts(targetName).map(filePath => path.basename(filePath)),
    );
  });

  test(`${targetName} is signed with its entitlements`, () => {
    for (const settings of listBuildSettings(targetName)) {
      assert.ok(settings.CODE_SIGN_ENTITLEMENTS, 'CODE_SIGN_ENTITLEMENTS is not set');
      assert.deepEqual(
        readIosFile(settings.CODE_SIGN_ENTITLEMENTS).match(/(?<=<key>)[^<]+/g),
        expectedEntitlements,
      );
    }
  });
}

test('the app bundles every font in src/assets/fonts', () => {
  assert.deepEqual(listBundledFonts('Redcrest'), listFiles(['../src/assets/fonts'], /\.ttf$/));
});

test('the app depends on the extension', () => {
  const { dependencies } = getTarget('Redcrest').props;
  assert.ok(dependencies.some(dependency => dependency.props.target === getTarget('GameActivity')));
});

test('the app embeds the extension', () => {
  const embeddedNames = listPhaseFiles('Redcrest', 'CopyFiles').map(filePath => path.basename(filePath));
  assert.deepEqual(embeddedNames, ['GameActivity.appex']);
});

test('the build settings name every app icon', () => {
  const [primaryIconId, ...alternateIconIds] = iconIds;
  for (const settings of listBuildSettings('Redcrest')) {
    assert.equal(settings.ASSETCATALOG_COMPILER_APPICON_NAME, primaryIconId);
    assert.ok('ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES' in settings);
    assert.equal(settings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES, alternateIconIds.join(' '));
  }
});

for (const iconId of iconIds) {
  test(`icon ${iconId} is an opaque 1024 px image`, async () => {
    const iconPath = path.join(iosDirectory, `Redcrest/Images.xcassets/${iconId}.appiconset/icon.png`);
    const { width, height, hasAlpha } = await sharp(iconPath).metadata();
    assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
  });

  test(`icon ${iconId} has a thumbnail`, () => {
    assert.ok(existsSync(path.join(rootDirectory, `src/assets/appIcons/${iconId}.png`)));
  });
}
