interface CharacterName {
  /** The Unicode name, in title case. */
  latin: string;
  olChiki: string;
}

/** The names of the letters, marks and punctuation signs. */
export const CHARACTER_NAMES: Record<string, CharacterName> = {
  ᱚ: { latin: 'La', olChiki: 'ᱞᱚ' },
  ᱛ: { latin: 'At', olChiki: 'ᱚᱛ' },
  ᱜ: { latin: 'Ag', olChiki: 'ᱚᱜ' },
  ᱝ: { latin: 'Ang', olChiki: 'ᱚᱝ' },
  ᱞ: { latin: 'Al', olChiki: 'ᱚᱞ' },
  ᱟ: { latin: 'Laa', olChiki: 'ᱞᱟ' },
  ᱠ: { latin: 'Aak', olChiki: 'ᱟᱠ' },
  ᱡ: { latin: 'Aaj', olChiki: 'ᱟᱡ' },
  ᱢ: { latin: 'Aam', olChiki: 'ᱟᱢ' },
  ᱣ: { latin: 'Aaw', olChiki: 'ᱟᱣ' },
  ᱤ: { latin: 'Li', olChiki: 'ᱞᱤ' },
  ᱥ: { latin: 'Is', olChiki: 'ᱤᱥ' },
  ᱦ: { latin: 'Ih', olChiki: 'ᱤᱦ' },
  ᱧ: { latin: 'Iny', olChiki: 'ᱤᱧ' },
  ᱨ: { latin: 'Ir', olChiki: 'ᱤᱨ' },
  ᱩ: { latin: 'Lu', olChiki: 'ᱞᱩ' },
  ᱪ: { latin: 'Uc', olChiki: 'ᱩᱪ' },
  ᱫ: { latin: 'Ud', olChiki: 'ᱩᱫ' },
  ᱬ: { latin: 'Unn', olChiki: 'ᱩᱬ' },
  ᱭ: { latin: 'Uy', olChiki: 'ᱩᱭ' },
  ᱮ: { latin: 'Le', olChiki: 'ᱞᱮ' },
  ᱯ: { latin: 'Ep', olChiki: 'ᱮᱯ' },
  ᱰ: { latin: 'Edd', olChiki: 'ᱮᱰ' },
  ᱱ: { latin: 'En', olChiki: 'ᱮᱱ' },
  ᱲ: { latin: 'Err', olChiki: 'ᱮᱲ' },
  ᱳ: { latin: 'Lo', olChiki: 'ᱞᱳ' },
  ᱴ: { latin: 'Ott', olChiki: 'ᱳᱴ' },
  ᱵ: { latin: 'Ob', olChiki: 'ᱳᱵ' },
  ᱶ: { latin: 'Ov', olChiki: 'ᱳᱶ' },
  ᱷ: { latin: 'Oh', olChiki: 'ᱳᱷ' },
  ᱸ: { latin: 'Mu ttuddag', olChiki: 'ᱢᱩ ᱴᱩᱰᱟᱹᱜ' },
  ᱹ: { latin: 'Gaahlaa ttuddaag', olChiki: 'ᱜᱟᱹᱦᱞᱟᱹ ᱴᱩᱰᱟᱹᱜ' },
  ᱺ: { latin: 'Mu-gaahlaa ttuddaag', olChiki: 'ᱢᱩ ᱜᱟᱹᱦᱞᱟᱹ ᱴᱩᱰᱟᱹᱜ' },
  ᱻ: { latin: 'Relaa', olChiki: 'ᱨᱮᱞᱟ' },
  ᱼ: { latin: 'Phaarkaa', olChiki: 'ᱯᱷᱟᱨᱠᱟ' },
  ᱽ: { latin: 'Ahad', olChiki: 'ᱚᱦᱚᱫ' },
  '᱾': { latin: 'Mucaad', olChiki: 'ᱢᱩᱪᱟᱹᱫ' },
  '᱿': { latin: 'Double mucaad', olChiki: 'ᱡᱚᱲ ᱢᱩᱪᱟᱹᱫ' },
};
