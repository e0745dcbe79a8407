import { Asset } from 'expo-asset';
import codeFormAsset from '../assets/livePage/code-form.html';
import gaugesAsset from '../assets/livePage/gauges.html';

/** Resolves with the text of the two bundled pages. `readText(uri)` reads a local asset. */
export async function loadLivePageHtml(readText) {
  const assets = await Asset.loadAsync([codeFormAsset, gaugesAsset]);
  const [codeForm, gauges] = await Promise.all(assets.map(({ localUri }) => readText(localUri)));
  return { codeForm, gauges };
}
