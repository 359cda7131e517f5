import { Bind, Controller, Dependencies, Get, Req, Res } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNotFoundResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { Settings } from '../common/settings.js';
import { CheckedPath, Member, Open } from '../http/route-decorators.js';
import { Post } from '../http/write-routes.js';
import {
  htmlPage,
  PayoutLinkAnswer,
  SPENT_LINK,
} from './dto/payment-answer.dto.js';
import { PayoutLinkPath } from './dto/payout.dto.js';
import { DONE_PAGE, EXPIRED_PAGE, onboardingPage } from './payout-page.js';
import { PayoutSetupService } from './payout-setup.service.js';

const show = (response, page) =>
  response
    .status(page ? 200 : 404)
    .set('Cache-Control', 'no-store')
    .send(page || EXPIRED_PAGE);

@Controller()
@Dependencies(PayoutSetupService, Settings)
export class PayoutsController {
  constructor(setup, settings) {
    this.setup = setup;
    this.settings = settings;
  }

  @Post('api/me/payout-link')
  @ApiOperation({ summary: 'Make a link to the onboarding page' })
  @ApiCreatedResponse({ type: PayoutLinkAnswer })
  @Bind(Member(), Req())
  createLink(member, request) {
    return this.setup.createLink(
      member,
      this.settings.publicUrl ?? `${request.protocol}://${request.host}`,
    );
  }

  @Get('payouts/:token')
  @Open()
  @ApiOperation({ summary: 'The onboarding page' })
  @ApiOkResponse(htmlPage('A page whose form completes onboarding'))
  @ApiNotFoundResponse(SPENT_LINK)
  @Bind(CheckedPath(PayoutLinkPath), Res())
  async page({ token }, response) {
    const user = await this.setup.userOf(token);
    show(response, user && onboardingPage(user));
  }

  @Post('payouts/:token')
  @Open()
  @ApiOperation({ summary: 'Complete onboarding' })
  @ApiOkResponse(htmlPage('A page that says payouts are set up'))
  @ApiNotFoundResponse(SPENT_LINK)
  @Bind(CheckedPath(PayoutLinkPath), Res())
  async complete({ token }, response) {
    show(response, (await this.setup.complete(token)) && DONE_PAGE);
  }
}
