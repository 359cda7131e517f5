import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { PageQuery } from '../http/page.dto.js';
import { CheckedQuery, Member, PathId } from '../http/route-decorators.js';
import { Delete, Put } from '../http/write-routes.js';
import { BlocksService } from './blocks.service.js';
import { BlockAnswer, MemberPageAnswer } from './dto/user-answer.dto.js';

@Controller('api/me/blocks')
@Dependencies(BlocksService)
export class BlocksController {
  constructor(blocks) {
    this.blocks = blocks;
  }

  @Get()
  @ApiOperation({ summary: 'The members whom you have blocked, latest first' })
  @ApiOkResponse({ type: MemberPageAnswer })
  @Bind(Member(), CheckedQuery(PageQuery))
  list(member, query) {
    return this.blocks.list(member, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Whether you have blocked a member' })
  @ApiOkResponse({ type: BlockAnswer })
  @Bind(Member(), PathId())
  read(member, { id }) {
    return this.blocks.read(member, id);
  }

  @Put(':id')
  @ApiOperation({
    summary:
      'Block a member: neither of you sees or can request the other’s items',
  })
  @ApiOkResponse({ type: BlockAnswer })
  @Bind(Member(), PathId())
  block(member, { id }) {
    return this.blocks.block(member, id);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Lift your block of a member' })
  @ApiOkResponse({ type: BlockAnswer })
  @Bind(Member(), PathId())
  unblock(member, { id }) {
    return this.blocks.unblock(member, id);
  }
}
