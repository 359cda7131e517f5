import {
  CreateBucketCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

function nullIfAbsent(error) {
  if (error.$metadata?.httpStatusCode === 404) return null;
  throw error;
}

export class S3Store {
  constructor({ endpoint, bucket, region, accessKeyId, secretAccessKey }) {
    this.Bucket = bucket;
    this.s3 = new S3Client({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      maxAttempts: 2,
      requestHandler: {
        connectionTimeout: 2000,
        requestTimeout: 5000,
        throwOnRequestTimeout: true,
        // The request's timeout ends with the headers. This one also frees a socket whose body stalls.
        socketTimeout: 5000,
      },
    });
  }

  async put(Key, Body) {
    const { Bucket } = this;
    const write = () =>
      this.s3.send(new PutObjectCommand({ Bucket, Key, Body }));
    try {
      await write();
    } catch (error) {
      if (error.name !== 'NoSuchBucket') throw error;
      // Another upload may be creating it too. If nobody could, the write says so.
      await this.s3.send(new CreateBucketCommand({ Bucket })).catch(() => {});
      await write();
    }
  }

  async get(Key) {
    const object = await this.s3
      .send(new GetObjectCommand({ Bucket: this.Bucket, Key }))
      .catch(nullIfAbsent);
    return object && Buffer.from(await object.Body.transformToByteArray());
  }

  async sizeOf(Key) {
    const head = await this.s3
      .send(new HeadObjectCommand({ Bucket: this.Bucket, Key }))
      .catch(nullIfAbsent);
    return head?.ContentLength ?? 0;
  }

  async remove(Key) {
    await this.s3.send(new DeleteObjectCommand({ Bucket: this.Bucket, Key }));
  }
}
