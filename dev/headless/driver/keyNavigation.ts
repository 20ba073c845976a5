/** Finds the keys for a character, and reaches them as a user would. */
import {
  EMOJI_CATEGORIES,
  getCategoryEmoji,
  getSkinToneVariants,
} from '../../../src/engine/emoji/emojiCatalog';
import {
  getLayoutRows,
  type CharacterKey,
  type InputLanguage,
  type PageName,
} from '../../../src/engine/layout/layouts';
import { convertToUpperCase } from '../../../src/engine/typing/shift';
import { hasOlChiki } from '../../../src/language/olChiki';
import type { TouchActions } from './touchActions';

const PAGES: PageName[] = ['letters', 'numerals', 'symbols', 'moreSymbols'];

interface KeyRoute {
  page: PageName;
  key: CharacterKey;
}

const routesByLanguage = new Map<InputLanguage, KeyRoute[]>();

/** Both Ol Chiki arrangements, and every kind of field, have these keys. */
function getRoutes(language: InputLanguage): KeyRoute[] {
  const routes =
    routesByLanguage.get(language) ??
    PAGES.flatMap(page =>
      getLayoutRows({
        language,
        page,
        arrangement: 'alphabet',
        fieldKind: 'text',
        needsNextKeyboardKey: false,
      })
        .flat()
        .flatMap(key =>
          // Email and URL fields replace the comma and ᱾ on the letters page.
          key.type === 'character' && !(key.isAuxiliary && page === 'letters')
            ? [{ page, key }]
            : [],
        ),
    );
  routesByLanguage.set(language, routes);
  return routes;
}

export function showLetters(actions: TouchActions): void {
  if (actions.hasNode('page:letters')) {
    actions.tap('page:letters');
  }
}

/** Returns the language of the letters page, which must be showing. */
function readLanguage(actions: TouchActions): InputLanguage {
  if (actions.hasNode('key:ᱚ')) {
    return 'olchiki';
  }
  return actions.hasNode('key:᱾') ? 'roman' : 'english';
}

export function selectLanguage(
  actions: TouchActions,
  language: InputLanguage,
): void {
  showLetters(actions);
  if (readLanguage(actions) !== language) {
    actions.longPress('globe', `popup:${language}`);
  }
}

function showPage(actions: TouchActions, page: PageName): void {
  if (page === 'moreSymbols') {
    showPage(actions, 'symbols');
  }
  if (actions.hasNode(`page:${page}`)) {
    actions.tap(`page:${page}`);
  } else if (page !== 'letters') {
    actions.longPress('globe', `popup:${page}`);
  }
}

export function isShiftActive(actions: TouchActions): boolean {
  return actions.hasNode('shift') && actions.getNode('shift').isSelected;
}

function setShift(actions: TouchActions, isShifted: boolean): void {
  while (isShiftActive(actions) !== isShifted) {
    actions.tap('shift');
  }
}

/**
 * `character` is one code point or one emoji. With `keepsShift`, an active shift
 * capitalizes it. Throws if no key types it.
 */
export function typeCharacter(
  actions: TouchActions,
  character: string,
  keepsShift: boolean,
): void {
  const lowerCase = character.toLowerCase();
  const keyId = `key:${lowerCase}`;
  const route = actions.hasNode(keyId) ? null : showRoute(actions, lowerCase);
  const hasCase = convertToUpperCase(lowerCase) !== lowerCase;
  if (hasCase && !keepsShift && actions.hasNode('shift')) {
    setShift(actions, character !== lowerCase);
  }
  if (actions.hasNode(keyId)) {
    actions.tap(keyId);
  } else if (route) {
    const variant = isShiftActive(actions)
      ? convertToUpperCase(character)
      : character;
    actions.longPress(`key:${route.key.text}`, `popup:${variant}`);
  } else {
    typeEmoji(actions, character);
  }
}

/** Shows the page with a key or a variant for `text`. Returns null if there is none. */
function showRoute(actions: TouchActions, text: string): KeyRoute | null {
  showLetters(actions);
  const currentLanguage = readLanguage(actions);
  const otherLanguage = hasOlChiki(text) ? 'olchiki' : 'english';
  for (const language of [currentLanguage, otherLanguage] as const) {
    const routes = getRoutes(language);
    const route =
      routes.find(({ key }) => key.text === text) ??
      routes.find(({ key }) => key.variants.includes(text));
    if (route) {
      selectLanguage(actions, language);
      if (!actions.hasNode(`key:${text}`)) {
        showPage(actions, route.page);
      }
      return route;
    }
  }
  return null;
}

function typeEmoji(actions: TouchActions, text: string): void {
  for (const category of EMOJI_CATEGORIES) {
    const emoji = (
      category === 'recent' ? [] : getCategoryEmoji(category)
    ).find(base => base === text || getSkinToneVariants(base).includes(text));
    if (emoji) {
      const nodeId = `emoji:${emoji}`;
      actions.longPress('globe', 'popup:emoji');
      actions.tap(`category:${category}`);
      while (!actions.hasNode(nodeId)) {
        actions.tap('nextPage');
      }
      if (actions.getNode(nodeId).label === text) {
        actions.tap(nodeId);
      } else {
        actions.longPress(nodeId, `popup:${text}`);
      }
      showLetters(actions);
      return;
    }
  }
  throw new Error(`No key types the character ${JSON.stringify(text)}`);
}
