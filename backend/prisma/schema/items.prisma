model Item {
  id               String   @id @default(uuid()) @db.Uuid
  ownerId          String   @map("owner_id") @db.Uuid
  title            String
  category         String
  price            Int
  priceUnit        String   @map("price_unit")
  coverPhotoId     String?   @map("cover_photo_id") @db.Uuid
  coverPlaceholder String   @map("cover_placeholder")
  ratingSum        Int      @default(0) @map("rating_sum")
  ratingCount      Int      @default(0) @map("rating_count")
  lat              Float
  lng              Float
  status           String
  createdAt        DateTime @map("created_at") @db.Timestamptz(6)
  meetupPref       String   @default("") @map("meetup_pref")
  description      String   @default("")
  timeZone         String?  @map("time_zone")
  handoverDays     Int[]    @map("handover_days")
  condition        String?
  worth            Int?
  pickupNote       String   @default("") @map("pickup_note")
  heldBack Boolean @default(false) @map("held_back")

  owner          User            @relation(fields: [ownerId], references: [id])
  photos         ItemPhoto[]
  blockedPeriods BlockedPeriod[]
  bookings       Booking[]

  @@map("items")
}

model ItemPhoto {
  itemId   String @map("item_id") @db.Uuid
  position Int
  photoId  String @map("photo_id") @db.Uuid

  item  Item  @relation(fields: [itemId], references: [id])
  photo Photo @relation(fields: [photoId], references: [id])

  @@id([itemId, position])
  @@map("item_photos")
}

model BlockedPeriod {
  itemId String   @map("item_id") @db.Uuid
  start  DateTime @map("start_at") @db.Timestamptz(6)
  end    DateTime @map("end_at") @db.Timestamptz(6)

  item Item @relation(fields: [itemId], references: [id])

  @@id([itemId, start])
  @@map("blocked_periods")
}
