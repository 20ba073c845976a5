import type { ModelName } from '../../src/engine/protocol';

const MODEL_URLS = import.meta.glob('../../build/models/*.bin', {
  eager: true,
  query: '?url',
  import: 'default',
});
const CLIP_URLS = import.meta.glob('../../assets/audio/*.m4a', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Fetches every model, and returns the engine's synchronous `loadModel`. */
export async function fetchModels(): Promise<
  (name: ModelName) => ArrayBuffer | null
> {
  const entries = await Promise.all(
    Object.entries(MODEL_URLS).map(
      async ([path, url]) =>
        [path, await (await fetch(url)).arrayBuffer()] as const,
    ),
  );
  const models = new Map(entries);
  return name => models.get(`../../build/models/${name}.bin`) ?? null;
}

export function getClipUrl(clipName: string): string {
  return CLIP_URLS[`../../assets/audio/${clipName}.m4a`];
}
