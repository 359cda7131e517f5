import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MediaModule } from '../media/media.module.js';
import { DeletionService } from './deletion.service.js';
import { ExportService } from './export.service.js';
import { OwnDataController } from './own-data.controller.js';

@Module({
  imports: [AccountsModule, BookingsModule, ListingsModule, MediaModule],
  controllers: [OwnDataController],
  providers: [ExportService, DeletionService],
})
export class OwnDataModule {}
