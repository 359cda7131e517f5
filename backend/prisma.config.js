import { PrismaPg } from '@prisma/adapter-pg';

// The JavaScript engine needs no binary download. Generating never connects.
export default {
  schema: 'prisma/schema',
  engine: 'js',
  experimental: { adapter: true },
  adapter: async () => new PrismaPg({}),
};
