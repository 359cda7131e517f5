import { Module } from '@nestjs/common';
import { OutboxService } from './outbox.service.js';

@Module({ providers: [OutboxService], exports: [OutboxService] })
export class SendingModule {}
