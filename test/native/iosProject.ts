import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { PROJECT_DIRECTORY, readText } from './projectFiles';

export const APP_TARGET = 'SantaliKeyboard';
export const KEYBOARD_TARGET = 'KeyboardExtension';

/** Opening throws if any object refers to a missing one. */
const project = XcodeProject.open(
  path.join(PROJECT_DIRECTORY, 'ios/SantaliKeyboard.xcodeproj/project.pbxproj'),
).rootObject;

export function readPlist(relativePath: string) {
  return plist.parse(readText(relativePath));
}

export function getTarget(targetName: string) {
  return project.props.targets.find(target => target.props.name === targetName);
}

export function getPhases(targetName: string, isa: string) {
  return getTarget(targetName).props.buildPhases.filter(
    phase => phase.props.isa === isa,
  );
}

/** Returns the sorted paths, from the repository root, of a build phase's files. */
export function getPhaseFiles(targetName: string, isa: string) {
  return getPhases(targetName, isa)
    .flatMap(phase => phase.props.files)
    .map(file =>
      path.relative(PROJECT_DIRECTORY, file.props.fileRef.getRealPath()),
    )
    .sort();
}

/** Expands each `$(SETTING)` in `text`, for every build configuration, and returns the distinct results. */
export function expandSettings(targetName: string, text: string) {
  const results = ['Debug', 'Release'].map(configurationName => {
    const settings = Object.assign(
      {},
      ...[project, getTarget(targetName)].map(
        owner =>
          owner.props.buildConfigurationList.props.buildConfigurations.find(
            configuration => configuration.props.name === configurationName,
          ).props.buildSettings,
      ),
    );
    const expandText = (value: string) =>
      value.replace(/\$\((\w+)\)/g, (_, name) =>
        expandText(`${settings[name]}`),
      );
    return expandText(text);
  });
  return [...new Set(results)];
}
