import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';

/** The local sender raises a notice inside the open app. A push sender has the same method. */
@Injectable()
@Dependencies(RealtimeGateway)
export class NoticeSenderService {
  constructor(realtime) {
    this.realtime = realtime;
  }

  send(userId, notice) {
    this.realtime.emit([userId], SocketEvent.NOTICE, notice);
  }
}
