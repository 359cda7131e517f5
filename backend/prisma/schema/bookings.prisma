model Booking {
  id                 String    @id @default(uuid()) @db.Uuid
  itemId             String    @map("item_id") @db.Uuid
  borrowerId         String    @map("borrower_id") @db.Uuid
  lenderId           String    @map("lender_id") @db.Uuid
  start              DateTime  @map("start_at") @db.Timestamptz(6)
  end                DateTime  @map("end_at") @db.Timestamptz(6)
  status             String
  holding            Boolean
  deadlineAt         DateTime? @map("deadline_at") @db.Timestamptz(6)
  freesAt            DateTime? @map("frees_at") @db.Timestamptz(6)
  lateFrom           DateTime? @map("late_from") @db.Timestamptz(6)
  title              String
  coverPhotoId       String?    @map("cover_photo_id") @db.Uuid
  price              Int
  priceUnit          String    @map("price_unit")
  condition          String?
  worth              Int?
  timeZone           String?   @map("time_zone")
  units              Int
  subtotal           Int
  serviceFee         Int       @map("service_fee")
  insuranceFee       Int       @map("insurance_fee")
  total              Int
  currency           String
  message            String
  paymentMethod      String    @map("payment_method")
  paymentIntentId    String?   @map("payment_intent_id")
  chatId             String?   @map("chat_id") @db.Uuid
  borrowerHandoverAt DateTime? @map("borrower_handover_at") @db.Timestamptz(6)
  lenderHandoverAt   DateTime? @map("lender_handover_at") @db.Timestamptz(6)
  remindedAt         DateTime? @map("reminded_at") @db.Timestamptz(6)
  completedAt        DateTime? @map("completed_at") @db.Timestamptz(6)
  openClaims         Int       @default(0) @map("open_claims")
  claimClosedAt      DateTime? @map("claim_closed_at") @db.Timestamptz(6)
  approvalPending    Boolean   @default(false) @map("approval_pending")
  chargeFailedAt     DateTime? @map("charge_failed_at") @db.Timestamptz(6)
  resentAt           DateTime? @map("resent_at") @db.Timestamptz(6)
  noShowAt           DateTime? @map("no_show_at") @db.Timestamptz(6)
  noShowBy           String?   @map("no_show_by")
  disputedAt         DateTime? @map("disputed_at") @db.Timestamptz(6)
  disputeClosedAt    DateTime? @map("dispute_closed_at") @db.Timestamptz(6)
  notBackAt          DateTime? @map("not_back_at") @db.Timestamptz(6)
  notReturnedUpheld  Boolean   @default(false) @map("not_returned_upheld")
  timeline           Json
  createdAt          DateTime  @map("created_at") @db.Timestamptz(6)
  updatedAt          DateTime  @map("updated_at") @db.Timestamptz(6)
  calledOffAt DateTime? @map("called_off_at") @db.Timestamptz(6)
  bookedEnd DateTime? @map("booked_end") @db.Timestamptz(6)

  item         Item          @relation(fields: [itemId], references: [id])
  borrower     User          @relation("borrower", fields: [borrowerId], references: [id])
  lender       User          @relation("lender", fields: [lenderId], references: [id])
  pendingMoves PendingMove[]
  ledger       LedgerEntry[]
  seats        ChatSeat[]
  claims       Claim[]
  reviews      Review[]

  @@map("bookings")
}

model PendingMove {
  id              String    @id @default(uuid()) @db.Uuid
  bookingId       String    @map("booking_id") @db.Uuid
  kind            String
  amount          Int
  paymentMethod   String    @map("payment_method")
  paymentIntentId String?   @map("payment_intent_id")
  failures        Int       @default(0)
  retryAt         DateTime  @map("retry_at") @db.Timestamptz(6)
  stuckAt         DateTime? @map("stuck_at") @db.Timestamptz(6)
  createdAt       DateTime  @map("created_at") @db.Timestamptz(6)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@unique([bookingId, kind, paymentIntentId])
  @@map("pending_moves")
}

model LedgerEntry {
  id              String   @id @default(uuid()) @db.Uuid
  bookingId       String   @map("booking_id") @db.Uuid
  kind            String
  amount          Int
  paymentIntentId String   @map("payment_intent_id")
  createdAt       DateTime @map("created_at") @db.Timestamptz(6)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@unique([paymentIntentId, kind])
  @@map("ledger_entries")
}

model LocalIntent {
  id            String @id
  paymentMethod String @map("payment_method")
  amount        Int
  state         String
  refunded      Int    @default(0)
  paidOut       Int    @default(0) @map("paid_out")

  @@map("local_intents")
}

model LocalProviderCall {
  key String @id @db.Uuid

  @@map("local_provider_calls")
}

model Notice {
  id        String   @id @default(uuid()) @db.Uuid
  userId    String   @map("user_id") @db.Uuid
  body      String?
  event     String?
  details   Json?
  actorId   String?  @map("actor_id") @db.Uuid
  bookingId String?  @map("booking_id") @db.Uuid
  claimId   String?  @map("claim_id") @db.Uuid
  itemId    String?  @map("item_id") @db.Uuid
  queue     String?
  seen      Boolean  @default(false)
  createdAt DateTime @map("created_at") @db.Timestamptz(6)
  mailAt DateTime? @map("mail_at") @db.Timestamptz(6)

  actor User? @relation(fields: [actorId], references: [id])

  @@map("notices")
}
