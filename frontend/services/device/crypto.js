import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomBytesAsync, randomUUID } from 'expo-crypto';

export const crypto = {
  // The synchronous getRandomBytes can fall back to Math.random.
  getRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),
  createUuid: () => randomUUID(),
  hashSha256ToBase64: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
