import type { AndroidField, EngineEvent } from '../protocol';
import { classifyAndroidField, hasUniqueId } from './androidField';
import { createFieldProfile, type FieldProfile } from './fieldProfile';
import { classifyIosField } from './iosField';

export type ShowEvent = Extract<EngineEvent, { type: 'show' }>;
export type FieldClassifier = (event: ShowEvent) => FieldProfile;

/**
 * A "show password" button turns a password field into a plain one, so the
 * classifier remembers the last password field until another field appears.
 */
export function createFieldClassifier(): FieldClassifier {
  let secretField: AndroidField | null = null;

  function isRevealedSecret(field: AndroidField, event: ShowEvent): boolean {
    const hasText = Boolean(
      event.context.textBefore || event.context.textAfter,
    );
    return (
      field.packageName === secretField?.packageName &&
      field.fieldId === secretField.fieldId &&
      (event.isRestart || hasText || hasUniqueId(field))
    );
  }

  return event => {
    const { field } = event;
    if (field.platform === 'ios') {
      return classifyIosField(field);
    }
    const profile = classifyAndroidField(field);
    if (profile.isSecret) {
      secretField = field;
      return profile;
    }
    if (!isRevealedSecret(field, event)) {
      secretField = null;
      return profile;
    }
    return {
      ...createFieldProfile(
        profile.kind === 'text' ? 'password' : profile.kind,
      ),
      isSecret: true,
      acceptsNewline: profile.acceptsNewline,
      enterKey: profile.enterKey,
    };
  };
}
