import { parseAdvertisement } from '../payloads/parseAdvertisement';
import { MANUFACTURER_DATA_LENGTH } from '../protocol';
import type { Advertisement, Base64Codec } from '../types';

const BASE64_DATA_LENGTH = 4 * Math.ceil(MANUFACTURER_DATA_LENGTH / 3);
/** Bounds memory when other devices change their data in every advertisement. */
const MAX_CACHE_SIZE = 20_000;

/**
 * The decoder runs for every scan callback, and returns null for other devices.
 * Most fail the length check; a tag repeats its data, which is parsed once.
 */
export function createAdvertisementDecoder(base64: Base64Codec) {
  const cache = new Map<string, Advertisement | null>();

  return (manufacturerData: string | null): Advertisement | null => {
    if (manufacturerData?.length !== BASE64_DATA_LENGTH) return null;
    const cachedAdvertisement = cache.get(manufacturerData);
    if (cachedAdvertisement !== undefined) return cachedAdvertisement;

    const advertisement = parseAdvertisement(base64.decode(manufacturerData));
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(manufacturerData, advertisement);
    return advertisement;
  };
}
