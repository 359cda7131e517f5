import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Ip,
} from '@nestjs/common';
import {
  ApiAcceptedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { CheckedBody, Member, Origin } from '../http/route-decorators.js';
import { Delete, Patch, Post, Put } from '../http/write-routes.js';
import { AccountAnswer, CodeSentAnswer } from './dto/account-answer.dto.js';
import {
  CodeDto,
  MailDto,
  NewEmailDto,
  NewPasswordDto,
} from './dto/account.dto.js';
import { OwnAccountService } from './own-account.service.js';

@Controller('api')
@Dependencies(OwnAccountService)
export class OwnAccountController {
  constructor(account) {
    this.account = account;
  }

  @Get('me/account')
  @ApiOperation({ summary: 'Your email address and phone number' })
  @ApiOkResponse({ type: AccountAnswer })
  @Bind(Member())
  read(member) {
    return this.account.read(member);
  }

  @Patch('me/account')
  @ApiOperation({ summary: 'Turn mailed notices on or off' })
  @ApiOkResponse({ type: AccountAnswer })
  @Bind(Member(), CheckedBody(MailDto))
  chooseMail(member, body) {
    return this.account.chooseMail(member, body);
  }

  @Post('me/codes')
  @HttpCode(202)
  @ApiOperation({
    summary:
      'Send a code that stands in for your password: to your phone, or else your email address',
  })
  @ApiAcceptedResponse({ type: CodeSentAnswer })
  @Bind(Member(), Origin())
  sendProofCode(member, origin) {
    return this.account.sendProofCode(member, origin);
  }

  @Post('me/email/codes')
  @HttpCode(202)
  @ApiOperation({ summary: 'Send a code that verifies your email address' })
  @ApiAcceptedResponse({ type: CodeSentAnswer })
  @Bind(Member(), Origin())
  sendEmailCode(member, origin) {
    return this.account.sendEmailCode(member, origin);
  }

  @Post('me/email/verification')
  @HttpCode(200)
  @ApiOperation({ summary: 'Verify your email address' })
  @ApiOkResponse({ type: AccountAnswer })
  @Bind(Member(), CheckedBody(CodeDto))
  verifyEmail(member, body) {
    return this.account.verifyEmail(member, body);
  }

  @Put('me/email')
  @ApiOperation({
    summary: 'Change your email address, with your password or a code',
  })
  @ApiOkResponse({ type: AccountAnswer })
  @Bind(Member(), CheckedBody(NewEmailDto), Ip())
  changeEmail(member, body, ip) {
    return this.account.changeEmail(member, body, ip);
  }

  @Put('me/password')
  @ApiOperation({
    summary:
      'Change your password, with the present one or a code, and end all other sign-ins',
  })
  @ApiOkResponse({ type: AccountAnswer })
  @Bind(Member(), CheckedBody(NewPasswordDto), Ip())
  changePassword(member, body, ip) {
    return this.account.changePassword(member, body, ip);
  }

  @Delete('sessions/others')
  @HttpCode(204)
  @ApiOperation({ summary: 'End all other sign-ins' })
  @ApiNoContentResponse({ description: 'Only this one is left' })
  @Bind(Member())
  signOutOthers(member) {
    return this.account.signOutOthers(member);
  }
}
