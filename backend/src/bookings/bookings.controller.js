import { BookingAction } from '@nearlend/rules/vocabulary';
import { Bind, Controller, Dependencies, Get, HttpCode } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiExtraModels,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import {
  CheckedBody,
  CheckedQuery,
  Member,
  PathId,
  WriteId,
} from '../http/route-decorators.js';
import { Post } from '../http/write-routes.js';
import { BookingActionsService } from './booking-actions.service.js';
import { BookingsService } from './bookings.service.js';
import {
  BookingAnswer,
  BookingPageAnswer,
  PaymentNewsAnswer,
} from './dto/booking-answer.dto.js';
import {
  BookingsQuery,
  CancelDto,
  NoteDto,
  RequestDto,
  ResendDto,
} from './dto/booking.dto.js';
import { RequestsService } from './requests.service.js';

@Controller('api/bookings')
@ApiExtraModels(PaymentNewsAnswer)
@Dependencies(BookingsService, RequestsService, BookingActionsService)
export class BookingsController {
  constructor(bookings, requests, actions) {
    this.bookings = bookings;
    this.requests = requests;
    this.actions = actions;
  }

  @Post()
  @ApiOperation({ summary: 'Request an item, which authorizes the card' })
  @ApiCreatedResponse({ type: BookingAnswer })
  @Bind(Member(), WriteId(), CheckedBody(RequestDto))
  request(member, id, body) {
    return this.requests.request(member, id, body);
  }

  @Get()
  @ApiOperation({
    summary:
      'Your bookings, newest first within groups: not ended and ended, or with order=status one for each status',
  })
  @ApiOkResponse({ type: BookingPageAnswer })
  @Bind(Member(), CheckedQuery(BookingsQuery))
  list(member, query) {
    return this.bookings.list(member, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'A booking, with its timeline and payment' })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId())
  read(member, { id }) {
    return this.bookings.read(member, id);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  @ApiOperation({ summary: 'Cancel, which releases the hold or refunds' })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId(), CheckedBody(CancelDto))
  cancel(member, { id }, body) {
    return this.actions.act(member, id, BookingAction.CANCEL, body);
  }

  @Post(':id/approve')
  @HttpCode(200)
  @ApiOperation({ summary: 'Approve a request, which captures the payment' })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId())
  approve(member, { id }) {
    return this.actions.act(member, id, BookingAction.APPROVE);
  }

  @Post(':id/deny')
  @HttpCode(200)
  @ApiOperation({ summary: 'Deny a request, which releases the hold' })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId(), CheckedBody(NoteDto))
  deny(member, { id }, body) {
    return this.actions.act(member, id, BookingAction.DENY, body);
  }

  @Post(':id/resend')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Send a request whose charge failed again, with another card',
  })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId(), CheckedBody(ResendDto))
  resend(member, { id }, body) {
    return this.actions.act(member, id, BookingAction.RESEND, body);
  }

  @Post(':id/no-show')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Report that the other party did not come to the handover',
  })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId(), CheckedBody(NoteDto))
  reportNoShow(member, { id }, body) {
    return this.actions.act(member, id, BookingAction.NO_SHOW, body);
  }

  @Post(':id/no-show/agree')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Agree with their report, which cancels and refunds',
  })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId())
  agree(member, { id }) {
    return this.actions.act(member, id, BookingAction.AGREE);
  }

  @Post(':id/no-show/object')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Object to their report, which leaves it to an agent',
  })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId(), CheckedBody(NoteDto))
  object(member, { id }, body) {
    return this.actions.act(member, id, BookingAction.OBJECT, body);
  }

  @Post(':id/handover')
  @HttpCode(200)
  @ApiOperation({ summary: 'Confirm the handover' })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId())
  confirmHandover(member, { id }) {
    return this.actions.act(member, id, BookingAction.HANDOVER);
  }

  @Post(':id/return-early')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Offer the item back before the end, with no refund',
  })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId())
  offerBack(member, { id }) {
    return this.actions.act(member, id, BookingAction.RETURN_EARLY);
  }

  @Post(':id/return')
  @HttpCode(200)
  @ApiOperation({ summary: 'Confirm the return, which pays the lender' })
  @ApiOkResponse({ type: BookingAnswer })
  @Bind(Member(), PathId())
  confirmReturn(member, { id }) {
    return this.actions.act(member, id, BookingAction.RETURN);
  }
}
