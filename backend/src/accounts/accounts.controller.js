import { Bind, Controller, Dependencies, HttpCode, Ip } from '@nestjs/common';
import {
  ApiAcceptedResponse,
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { RemembersVisitors } from '../http/idempotency.interceptor.js';
import { CheckedBody, Member, Open, Origin } from '../http/route-decorators.js';
import { Delete, Post } from '../http/write-routes.js';
import { AccountsService } from './accounts.service.js';
import { CodeSentAnswer, SessionAnswer } from './dto/account-answer.dto.js';
import {
  NewAccountDto,
  PhoneDto,
  PhoneSignInDto,
  RefreshDto,
  ResetDto,
  ResetRequestDto,
  SignInDto,
  SignOutDto,
} from './dto/account.dto.js';
import { RepeatKey } from './repeat-key.decorator.js';
import { SessionsService } from './sessions.service.js';

@Controller('api')
@Dependencies(AccountsService, SessionsService)
export class AccountsController {
  constructor(accounts, sessions) {
    this.accounts = accounts;
    this.sessions = sessions;
  }

  @Post('accounts')
  @Open()
  @ApiOperation({ summary: 'Create an account' })
  @ApiCreatedResponse({ type: SessionAnswer })
  @Bind(CheckedBody(NewAccountDto), Ip(), RepeatKey())
  signUp(body, ip, repeatKey) {
    return this.accounts.signUp(body, ip, repeatKey);
  }

  @Post('sessions')
  @Open()
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in with a password' })
  @ApiOkResponse({ type: SessionAnswer })
  @Bind(CheckedBody(SignInDto), Ip())
  signIn(body, ip) {
    return this.accounts.signIn(body, ip);
  }

  @Post('phone-codes')
  @RemembersVisitors()
  @Open()
  @HttpCode(202)
  @ApiOperation({ summary: 'Send a sign-in code to a phone' })
  @ApiAcceptedResponse({ type: CodeSentAnswer })
  @Bind(CheckedBody(PhoneDto), Origin())
  sendPhoneCode(body, origin) {
    return this.accounts.sendPhoneCode(body, origin);
  }

  @Post('sessions/phone')
  @Open()
  @HttpCode(200)
  @ApiOperation({
    summary: 'Sign in with a phone code, creating the account if it is new',
  })
  @ApiOkResponse({ type: SessionAnswer })
  @Bind(CheckedBody(PhoneSignInDto), RepeatKey())
  signInByPhone(body, repeatKey) {
    return this.accounts.signInByPhone(body, repeatKey);
  }

  @Post('reset-codes')
  @RemembersVisitors()
  @Open()
  @HttpCode(202)
  @ApiOperation({
    summary: 'Send a password reset code, if the address has an account',
  })
  @ApiAcceptedResponse({
    type: CodeSentAnswer,
    description: 'The same whether or not there is an account',
  })
  @Bind(CheckedBody(ResetRequestDto), Origin())
  sendResetCode(body, origin) {
    return this.accounts.sendResetCode(body, origin);
  }

  @Post('sessions/reset')
  @Open()
  @HttpCode(200)
  @ApiOperation({
    summary:
      'Set a new password with a code, end all other sign-ins, and sign in',
  })
  @ApiOkResponse({ type: SessionAnswer })
  @Bind(CheckedBody(ResetDto), RepeatKey())
  resetPassword(body, repeatKey) {
    return this.accounts.resetPassword(body, repeatKey);
  }

  @Post('sessions/refresh')
  @Open()
  @HttpCode(200)
  @ApiOperation({ summary: 'Exchange a refresh token for new tokens' })
  @ApiOkResponse({ type: SessionAnswer })
  @Bind(CheckedBody(RefreshDto))
  refresh({ refreshToken }) {
    return this.sessions.refresh(refreshToken);
  }

  @Post('sessions/end')
  @Open()
  @HttpCode(204)
  @ApiOperation({
    summary:
      'Sign out with a session token of any age, cut off after its last dot',
  })
  @ApiNoContentResponse({ description: 'The same whatever the token' })
  @Bind(CheckedBody(SignOutDto))
  signOutLater({ unsignedToken }) {
    return this.sessions.signOutWith(unsignedToken);
  }

  @Delete('sessions/current')
  @HttpCode(204)
  @ApiOperation({ summary: 'Sign out' })
  @ApiNoContentResponse({ description: 'Signed out' })
  @Bind(Member())
  signOut(member) {
    return this.sessions.signOut(member);
  }
}
