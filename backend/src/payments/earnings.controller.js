import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedQuery, Member } from '../http/route-decorators.js';
import { EarningsAnswer } from './dto/earnings-answer.dto.js';
import { EarningsQuery } from './dto/earnings.dto.js';
import { EarningsService } from './earnings.service.js';

@Controller('api/me/earnings')
@Dependencies(EarningsService)
export class EarningsController {
  constructor(earnings) {
    this.earnings = earnings;
  }

  @Get()
  @ApiOperation({
    summary: 'What you have earned: in all, by month, and by item, most first',
  })
  @ApiOkResponse({ type: EarningsAnswer })
  @Bind(Member(), CheckedQuery(EarningsQuery))
  read(member, query) {
    return this.earnings.read(member, query);
  }
}
