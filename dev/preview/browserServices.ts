import type { PlatformServices } from '../../src/services/platform';
import { getClipUrl } from './assets';

const NOTICE_DURATION_MS = 2500;

/** Stands in for a screen that the operating system would show. */
export function showSystemNotice(text: string): void {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.textContent = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

/** Makes the fakes audible and visible to a person who uses the preview. */
export function addBrowserFeedback(
  services: PlatformServices,
): PlatformServices {
  const player = new Audio();
  return {
    ...services,
    share: {
      shareText(text) {
        showSystemNotice(`Share sheet:\n${text}`);
        return services.share.shareText(text);
      },
    },
    clipboard: {
      copyText(text) {
        navigator.clipboard.writeText(text).catch(() => {});
        services.clipboard.copyText(text);
      },
    },
    audio: {
      async playClip(clipName) {
        await services.audio.playClip(clipName);
        player.src = getClipUrl(clipName);
        await new Promise((resolve, reject) => {
          player.play().then(() => {
            player.addEventListener('pause', resolve, { once: true });
            player.addEventListener('emptied', resolve, { once: true });
          }, resolve);
          player.onerror = reject;
        });
      },
      stop() {
        services.audio.stop();
        player.pause();
      },
    },
  };
}
