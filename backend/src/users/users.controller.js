import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CheckedBody, Member, PathId } from '../http/route-decorators.js';
import { Patch } from '../http/write-routes.js';
import { MemberAnswer, ProfileAnswer } from './dto/user-answer.dto.js';
import { ProfileDto } from './dto/user.dto.js';
import { UsersService } from './users.service.js';

@Controller('api')
@Dependencies(UsersService)
export class UsersController {
  constructor(users) {
    this.users = users;
  }

  @Get('me')
  @ApiOperation({ summary: 'The signed-in user' })
  @ApiOkResponse({ type: ProfileAnswer })
  @Bind(Member())
  read(member) {
    return this.users.read(member);
  }

  @Get('users/:id')
  @ApiOperation({ summary: 'A member, as others see them' })
  @ApiOkResponse({ type: MemberAnswer })
  @Bind(PathId())
  readOther({ id }) {
    return this.users.readOther(id);
  }

  @Patch('me')
  @ApiOperation({
    summary: 'Change the name, photo, home area or away periods',
  })
  @ApiOkResponse({ type: ProfileAnswer })
  @Bind(Member(), CheckedBody(ProfileDto))
  edit(member, body) {
    return this.users.edit(member, body);
  }
}
