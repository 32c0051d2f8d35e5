import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findFolderOf, freePorts, startService, temporaryFolder } from './service';

/** Where the documented install command puts it. */
export const SEAWEED_PREFIX = '.cache/seaweedfs';

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);
const FLAGS = [
  '-dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.electionTimeout=1s',
  '-master.volumeSizeLimitMB=64 -volume.max=20 -volume.minFreeSpace=0 -filer.localSocket=filer.sock',
  '-s3 -s3.config=keys.json -s3.port.iceberg=0 -s3.localSocket=s3.sock',
].flatMap((line) => line.split(' '));

export function findSeaweed(): string | undefined {
  return findFolderOf('weed', [path.resolve(SEAWEED_PREFIX, 'bin')]);
}

/** Starts SeaweedFS on loopback with one bucket, and returns the tests' settings for it. */
export async function startSeaweed(binFolder: string): Promise<Record<string, string>> {
  const cwd = temporaryFolder('seaweedfs');
  const [accessKey, secretKey] = ['tests', randomUUID()];
  // With no identity, SeaweedFS would let anyone in, and a wrong signature would pass.
  const identity = { name: 'tests', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  writeFileSync(path.join(cwd, 'keys.json'), JSON.stringify({ identities: [identity] }));

  const ports = await freePorts(PORT_FLAGS.length);
  const bucketUrl = `http://127.0.0.1:${ports[0]}/media`;
  const keys = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 });
  await startService({
    program: path.join(binFolder, 'weed'),
    args: ['server', ...FLAGS, ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`)],
    cwd,
    stopSignal: 'SIGKILL',
    async firstUse() {
      await client.fetch(bucketUrl, { method: 'PUT' });
      const reply = await client.fetch(`${bucketUrl}/first`, { method: 'PUT', body: 'first' });
      if (!reply.ok) throw new Error(await reply.text());
    },
  });
  return {
    TEST_S3_URL: bucketUrl,
    TEST_S3_ACCESS_KEY_ID: accessKey,
    TEST_S3_SECRET_ACCESS_KEY: secretKey,
  };
}
