model Message {
  id       String   @id @default(uuid()) @db.Uuid
  chatId   String   @map("chat_id") @db.Uuid
  position Int
  authorId String   @map("author_id") @db.Uuid
  clientId String   @map("client_id")
  body     String
  photoId  String?  @map("photo_id") @db.Uuid
  sentAt   DateTime @map("sent_at") @db.Timestamptz(6)

  lastInSeats ChatSeat[]

  @@unique([chatId, position])
  @@unique([chatId, authorId, clientId])
  @@map("messages")
}

model ChatSeat {
  chatId        String   @map("chat_id") @db.Uuid
  userId        String   @map("user_id") @db.Uuid
  unread        Int      @default(0)
  lastMessageId String?  @map("last_message_id") @db.Uuid
  activeAt      DateTime @map("active_at") @db.Timestamptz(6)

  booking     Booking  @relation(fields: [chatId], references: [id])
  lastMessage Message? @relation(fields: [lastMessageId], references: [id])

  @@id([chatId, userId])
  @@map("chat_seats")
}

model Claim {
  id          String    @id @default(uuid()) @db.Uuid
  bookingId   String    @map("booking_id") @db.Uuid
  filerId     String    @map("filer_id") @db.Uuid
  type        String
  description String
  severity    String?
  status      String
  resolution  String?
  filedAt     DateTime  @map("filed_at") @db.Timestamptz(6)
  dueBy       DateTime  @map("due_by") @db.Timestamptz(6)
  answeredAt  DateTime? @map("answered_at") @db.Timestamptz(6)
  escalatedAt DateTime? @map("escalated_at") @db.Timestamptz(6)
  closedAt    DateTime? @map("closed_at") @db.Timestamptz(6)

  booking Booking      @relation(fields: [bookingId], references: [id])
  photos  ClaimPhoto[]
  replies ClaimReply[]

  @@map("claims")
}

model ClaimPhoto {
  claimId  String @map("claim_id") @db.Uuid
  position Int
  photoId  String @map("photo_id") @db.Uuid

  claim Claim @relation(fields: [claimId], references: [id])

  @@id([claimId, position])
  @@map("claim_photos")
}

model ClaimReply {
  id       String   @id @default(uuid()) @db.Uuid
  claimId  String   @map("claim_id") @db.Uuid
  position Int
  agentId  String   @map("agent_id") @db.Uuid
  body     String
  at       DateTime @db.Timestamptz(6)

  claim Claim @relation(fields: [claimId], references: [id])

  @@unique([claimId, position])
  @@map("claim_replies")
}

model Review {
  id           String   @id @default(uuid()) @db.Uuid
  bookingId    String   @map("booking_id") @db.Uuid
  authorId     String   @map("author_id") @db.Uuid
  targetUserId String   @map("target_user_id") @db.Uuid
  itemId       String?  @map("item_id") @db.Uuid
  stars        Int
  comment      String
  createdAt    DateTime @map("created_at") @db.Timestamptz(6)
  removed Boolean @default(false)

  booking Booking @relation(fields: [bookingId], references: [id])
  author  User    @relation(fields: [authorId], references: [id])

  @@unique([bookingId, authorId])
  @@map("reviews")
}
