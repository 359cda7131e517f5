import { spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { PageQuery } from '../http/page.dto.js';
import { AgentsOnly, CheckedQuery } from '../http/route-decorators.js';
import { StuckPaymentPageAnswer } from './dto/payment-answer.dto.js';
import { MoveRetriesService } from './move-retries.service.js';

@Controller('api/agent/stuck-payments')
@Dependencies(MoveRetriesService)
export class StuckPaymentsController {
  constructor(retries) {
    this.retries = retries;
  }

  @Get()
  @AgentsOnly()
  @ApiOperation({
    summary: `Moves of money that have failed for ${spanInWords(LIMITS.paymentStuckAfter)}, oldest first`,
  })
  @ApiOkResponse({ type: StuckPaymentPageAnswer })
  @Bind(CheckedQuery(PageQuery))
  list(query) {
    return this.retries.listStuck(query);
  }
}
