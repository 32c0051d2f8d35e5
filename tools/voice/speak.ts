import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, copyFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SPEECH_SETTINGS = {
  // Check the licence before choosing another: several RHVoice voices forbid commercial use.
  voice: 'bdl',
  ratePercent: 100,
  sampleRateHz: 24_000,
  bitsPerSecond: 32_000,
  silenceDb: -50,
  meanVolumeDb: -19,
  peakLimit: 0.8,
} as const;

/** Runs a program and returns its log, which is where ffmpeg prints measurements. */
function runProgram(program: string, options: string[], input = ''): string {
  const { error, status, stderr } = spawnSync(program, options, { input, encoding: 'utf8' });
  if (error)
    throw new Error(`Could not run ${program}. See tools/voice/README.md for what to install.`, {
      cause: error,
    });
  if (status !== 0) throw new Error(`${program} failed: ${stderr}`);
  return stderr;
}

function synthesise(text: string, wavPath: string): void {
  const { voice, ratePercent, sampleRateHz } = SPEECH_SETTINGS;
  runProgram(
    'RHVoice-test',
    ['-p', voice, '-r', `${ratePercent}`, '-R', `${sampleRateHz}`, '-q', 'max', '-o', wavPath],
    text,
  );
}

/** ffmpeg's filter trims only the start reliably, so the end is trimmed in reverse. */
function trimFilter(): string {
  const trimStart = `silenceremove=start_periods=1:start_threshold=${SPEECH_SETTINGS.silenceDb}dB:start_silence=0.03`;
  return `${trimStart},areverse,${trimStart},areverse`;
}

/** Mean volume stands in for LUFS, whose 400 ms window is longer than a countdown word. */
function measureMeanVolumeDb(wavPath: string): number {
  const log = runProgram('ffmpeg', [
    '-i',
    wavPath,
    '-af',
    `${trimFilter()},volumedetect`,
    '-f',
    'null',
    '-',
  ]);
  const meanVolume = /mean_volume: (-?[\d.]+) dB/.exec(log)?.[1];
  if (meanVolume === undefined) throw new Error('The voice produced no sound.');
  return Number(meanVolume);
}

function encode(wavPath: string, mp3Path: string): void {
  const { meanVolumeDb, peakLimit, bitsPerSecond } = SPEECH_SETTINGS;
  const gainDb = meanVolumeDb - measureMeanVolumeDb(wavPath);
  const filters = `${trimFilter()},volume=${gainDb}dB,alimiter=limit=${peakLimit}:level=false`;
  const format = ['-ac', '1', '-b:a', `${bitsPerSecond}`, '-id3v2_version', '0', '-bitexact'];
  runProgram('ffmpeg', ['-i', wavPath, '-af', filters, ...format, mp3Path]);
}

/** Writes `text` as a trimmed, levelled mono MP3. A failure leaves any earlier recording alone. */
export function speakToFile(text: string, outputPath: string): void {
  const workFolder = mkdtempSync(path.join(tmpdir(), 'voice-'));
  try {
    const wavPath = path.join(workFolder, 'line.wav');
    const mp3Path = path.join(workFolder, 'line.mp3');
    synthesise(text, wavPath);
    encode(wavPath, mp3Path);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    copyFileSync(mp3Path, outputPath);
  } finally {
    rmSync(workFolder, { recursive: true });
  }
}
