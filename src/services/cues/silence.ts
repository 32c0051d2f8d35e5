import { File, Paths } from 'expo-file-system';

const SAMPLE_RATE = 8000;
const SAMPLES = SAMPLE_RATE * 10;
const HEADER_BYTES = 44;

/** Mono, 16-bit PCM, every sample zero. */
function silentWav(): Uint8Array {
  const dataBytes = SAMPLES * 2;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const header = new DataView(bytes.buffer);
  const labels = { 0: 'RIFF', 8: 'WAVEfmt ', 36: 'data' };
  const shorts = { 20: 1, 22: 1, 32: 2, 34: 16 };
  const longs = {
    4: bytes.length - 8,
    16: 16,
    24: SAMPLE_RATE,
    28: SAMPLE_RATE * 2,
    40: dataBytes,
  };
  for (const [at, label] of Object.entries(labels)) {
    bytes.set(new TextEncoder().encode(label), Number(at));
  }
  for (const [at, value] of Object.entries(shorts)) header.setUint16(Number(at), value, true);
  for (const [at, value] of Object.entries(longs)) header.setUint32(Number(at), value, true);
  return bytes;
}

export function silenceUri(): string {
  const file = new File(Paths.cache, 'silence.wav');
  if (!file.exists) file.write(silentWav());
  return file.uri;
}
