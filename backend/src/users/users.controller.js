import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedBody, Member } from '../http/route-decorators.js';
import { Patch } from '../http/write-routes.js';
import { ProfileAnswer } from './dto/user-answer.dto.js';
import { ProfileDto } from './dto/user.dto.js';
import { UsersService } from './users.service.js';

@Controller('api/me')
@Dependencies(UsersService)
export class UsersController {
  constructor(users) {
    this.users = users;
  }

  @Get()
  @ApiOperation({ summary: 'The signed-in user' })
  @ApiOkResponse({ type: ProfileAnswer })
  @Bind(Member())
  read(member) {
    return this.users.read(member);
  }

  @Patch()
  @ApiOperation({
    summary: 'Change the name, photo, home area or away periods',
  })
  @ApiOkResponse({ type: ProfileAnswer })
  @Bind(Member(), CheckedBody(ProfileDto))
  edit(member, body) {
    return this.users.edit(member, body);
  }
}
