/** Constants of `android.text.InputType`. */
export const INPUT_TYPE = {
  null: 0,
  classMask: 0xf,
  classText: 0x1,
  classNumber: 0x2,
  classPhone: 0x3,
  classDateTime: 0x4,
  variationMask: 0xff0,
  textUri: 0x10,
  textEmail: 0x20,
  textPassword: 0x80,
  textVisiblePassword: 0x90,
  textWebEditText: 0xa0,
  textWebEmail: 0xd0,
  textWebPassword: 0xe0,
  numberPassword: 0x10,
  flagCapCharacters: 0x1000,
  flagCapWords: 0x2000,
  flagCapSentences: 0x4000,
  flagMultiLine: 0x20000,
  flagNoSuggestions: 0x80000,
};

/** Constants of `EditorInfo.imeOptions`. */
export const IME_OPTIONS = {
  actionMask: 0xff,
  actionGo: 2,
  actionSearch: 3,
  actionSend: 4,
  actionNext: 5,
  actionDone: 6,
  actionPrevious: 7,
  flagNoPersonalizedLearning: 0x1000000,
  flagNoEnterAction: 0x40000000,
  flagForceAscii: 0x80000000,
};
