import {
  CreateBucketCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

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
    try {
      const { Body } = await this.s3.send(
        new GetObjectCommand({ Bucket: this.Bucket, Key }),
      );
      return Buffer.from(await Body.transformToByteArray());
    } catch (error) {
      if (error.$metadata?.httpStatusCode === 404) return null;
      throw error;
    }
  }

  async remove(Key) {
    await this.s3.send(new DeleteObjectCommand({ Bucket: this.Bucket, Key }));
  }
}
