import { useRef, useState, type ReactElement } from 'react';

import type { PlatformServices } from '../../src/services/platform';
import { CONTROLS } from './controls';
import { STORAGE_KEY } from './persistStores';
import { createPhoneQuery } from './previewOptions';

const SCREEN_SIZES: Record<string, { width: number; height: number }> = {
  '360 × 740': { width: 360, height: 740 },
  '320 × 640': { width: 320, height: 640 },
  '412 × 860': { width: 412, height: 860 },
  Landscape: { width: 740, height: 360 },
  Tablet: { width: 800, height: 1100 },
};

const PLATFORMS: Record<string, PlatformServices['platform']> = {
  Android: 'android',
  iOS: 'ios',
};

interface MenuProps<Value> {
  label: string;
  choices: Record<string, Value>;
  onSelect: (value: Value) => void;
}

function Menu<Value>({
  label,
  choices,
  onSelect,
}: MenuProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select onChange={event => onSelect(choices[event.target.value])}>
        {Object.keys(choices).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

/** The phone in a frame, beside the controls of its fake device. */
export function PreviewPage(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES['360 × 740']);
  const [platform, setPlatform] = useState(PLATFORMS.Android);

  function eraseStores(): void {
    // Removing the frame makes it save, so that comes first.
    frame.current?.remove();
    localStorage.removeItem(STORAGE_KEY);
    location.reload();
  }

  return (
    <main className="preview-page">
      <iframe
        ref={frame}
        title="Phone"
        src={createPhoneQuery({ platform, isPersistent: true })}
        {...screenSize}
      />
      <section className="controls">
        <h1>Santali Keyboard preview</h1>
        <Menu label="Platform" choices={PLATFORMS} onSelect={setPlatform} />
        <Menu label="Screen" choices={SCREEN_SIZES} onSelect={setScreenSize} />
        {Object.entries(CONTROLS).map(([label, choices]) => (
          <Menu
            // Another platform restarts the device, which resets these menus.
            key={platform + label}
            label={label}
            choices={choices}
            onSelect={applyChoice =>
              applyChoice(frame.current!.contentWindow!.preview)
            }
          />
        ))}
        <button onClick={eraseStores}>Erase all data</button>
      </section>
    </main>
  );
}
