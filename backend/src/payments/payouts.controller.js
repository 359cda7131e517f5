import { Bind, Controller, Dependencies, Get, Req, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Settings } from '../common/settings.js';
import { CheckedPath, Member, Open } from '../http/route-decorators.js';
import { Post } from '../http/write-routes.js';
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
  @ApiOperation({ summary: 'An expiring, single-use onboarding page: { url }' })
  @Bind(Member(), Req())
  createLink(member, request) {
    return this.setup.createLink(
      member,
      this.settings.publicUrl ?? `${request.protocol}://${request.host}`,
    );
  }

  @Get('payouts/:token')
  @Open()
  @ApiOperation({ summary: 'The onboarding page, as HTML' })
  @Bind(CheckedPath(PayoutLinkPath), Res())
  async page({ token }, response) {
    const user = await this.setup.userOf(token);
    show(response, user && onboardingPage(user));
  }

  @Post('payouts/:token')
  @Open()
  @ApiOperation({ summary: 'Complete onboarding' })
  @Bind(CheckedPath(PayoutLinkPath), Res())
  async complete({ token }, response) {
    show(response, (await this.setup.complete(token)) && DONE_PAGE);
  }
}
