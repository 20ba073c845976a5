/**
 * Samples of every protocol type and enumeration value. The tables are typed
 * exhaustively, so a protocol change does not compile until it has a sample,
 * and the sample then fails the tests of a host that lacks it.
 */

export type HostName = 'android' | 'ios';

export type SampleTable<Message extends { type: string }> = {
  [Type in Message['type']]: {
    hosts: HostName[];
    samples: Omit<Extract<Message, { type: Type }>, 'type'>[];
  };
};

export const ANDROID_ONLY: HostName[] = ['android'];
export const IOS_ONLY: HostName[] = ['ios'];
export const BOTH_HOSTS: HostName[] = ['android', 'ios'];
export const SAMPLE_TEXT = 'ᱡᱚᱦᱟᱨ "😀"\n';

export function listValues<Value extends string>(
  values: Record<Value, true>,
): Value[] {
  return Object.keys(values) as Value[];
}

export function listSamples<Message extends { type: string }>(
  table: SampleTable<Message>,
  isIncluded: (hosts: HostName[]) => boolean = () => true,
): Message[] {
  const types = Object.keys(table) as Message['type'][];
  return types
    .filter(type => isIncluded(table[type].hosts))
    .flatMap(type =>
      table[type].samples.map(
        sample => ({ type, ...sample } as unknown as Message),
      ),
    );
}
