import type { AndroidField, EngineEvent } from '../protocol';
import { classifyAndroidField, hasUniqueId } from './androidField';
import { createFieldProfile, type FieldProfile } from './fieldProfile';
import { classifyIosField } from './iosField';

export type ShowEvent = Extract<EngineEvent, { type: 'show' }>;
type FieldClassifier = (event: ShowEvent) => FieldProfile;

/**
 * A "show password" button turns a password field into a plain one, so the
 * classifier remembers the last password field until another field appears.
 */
export function createFieldClassifier(): FieldClassifier {
  let secretField: AndroidField | null = null;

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
    if (!secretField || !isSameField(secretField, field, event)) {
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

function isSameField(
  secretField: AndroidField,
  field: AndroidField,
  { isRestart, context }: ShowEvent,
): boolean {
  if (
    field.packageName !== secretField.packageName ||
    field.fieldId !== secretField.fieldId
  ) {
    return false;
  }
  // All fields of a web, Compose or Flutter screen share one id, and moving
  // between them is a restart too, so no single indicator is enough there.
  const hasText = Boolean(context.textBefore || context.textAfter);
  const hasSameOptions = field.imeOptions === secretField.imeOptions;
  const indicators = [isRestart, hasText, hasSameOptions].filter(Boolean);
  return hasUniqueId(field) || indicators.length >= 2;
}
