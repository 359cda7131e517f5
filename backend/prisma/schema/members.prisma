model Installation {
  name  String @id
  value String

  @@map("installation")
}

model Account {
  id           String  @id @default(uuid()) @db.Uuid
  email        String? @unique
  phone        String? @unique
  passwordHash String? @map("password_hash")
  emailVerified Boolean @default(false) @map("email_verified")
  mailsNotices Boolean @default(true) @map("mails_notices")

  user User?

  @@map("accounts")
}

model User {
  id              String   @id @default(uuid()) @db.Uuid
  authId          String   @unique @map("auth_id") @db.Uuid
  displayName     String   @default("") @map("display_name")
  photoId         String?  @map("photo_id") @db.Uuid
  homeLat         Float?   @map("home_lat")
  homeLng         Float?   @map("home_lng")
  payoutAccountId String?  @map("payout_account_id")
  payoutsEnabled  Boolean  @default(false) @map("payouts_enabled")
  ratingSum       Int      @default(0) @map("rating_sum")
  ratingCount     Int      @default(0) @map("rating_count")
  awayPeriods     Json     @default("[]") @map("away_periods")
  role            String
  createdAt       DateTime @map("created_at") @db.Timestamptz(6)
  suspendedFor String? @map("suspended_for")
  deletedAt DateTime? @map("deleted_at") @db.Timestamptz(6)

  account    Account   @relation(fields: [authId], references: [id])
  sessions   Session[]
  items      Item[]
  borrowings Booking[] @relation("borrower")
  lendings   Booking[] @relation("lender")
  reviews    Review[]
  actedIn    Notice[]

  @@map("users")
}

model Photo {
  id          String   @id @default(uuid()) @db.Uuid
  ownerId     String   @map("owner_id") @db.Uuid
  restricted  Boolean
  width       Int
  height      Int
  placeholder String
  bytes       Int?
  createdAt   DateTime @map("created_at") @db.Timestamptz(6)

  itemPhotos ItemPhoto[]

  @@map("photos")
}

model Session {
  id           String   @id @default(uuid()) @db.Uuid
  userId       String   @map("user_id") @db.Uuid
  refreshHash  String   @unique @map("refresh_hash")
  previousHash String?  @unique @map("previous_hash")
  expiresAt    DateTime @map("expires_at") @db.Timestamptz(6)

  user User @relation(fields: [userId], references: [id])

  @@map("sessions")
}

model OneTimeCode {
  address   String   @id
  codeHash  String   @map("code_hash")
  attempts  Int
  expiresAt DateTime @map("expires_at") @db.Timestamptz(6)

  @@map("one_time_codes")
}

model PayoutLink {
  tokenHash String   @id @map("token_hash")
  userId    String   @map("user_id") @db.Uuid
  expiresAt DateTime @map("expires_at") @db.Timestamptz(6)

  @@map("payout_links")
}

model RememberedWrite {
  id          String   @id @default(uuid()) @db.Uuid
  fingerprint String
  answer      String?
  heldUntil   DateTime @map("held_until") @db.Timestamptz(6)
  memberId String? @map("member_id") @db.Uuid

  @@map("remembered_writes")
}
