// The SQL in ../migrations defines the database, with its indexes and constraints.
// These models describe it to the client, and a test holds the two together.

generator client {
  provider        = "prisma-client-js"
  engineType      = "client"
  previewFeatures = ["relationJoins"]
  output          = "../../generated"
}

datasource db {
  provider = "postgresql"
  // Never used: the server hands the client its own pool.
  url      = "postgresql://placeholder"
}
