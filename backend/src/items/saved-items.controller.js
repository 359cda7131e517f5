import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { PageQuery } from '../http/page.dto.js';
import { CheckedQuery, Member, PathId } from '../http/route-decorators.js';
import { Delete, Put } from '../http/write-routes.js';
import { SavedAnswer, SavedPageAnswer } from './dto/item-answer.dto.js';
import { SavedItemsService } from './saved-items.service.js';

@Controller('api/me/saved-items')
@Dependencies(SavedItemsService)
export class SavedItemsController {
  constructor(saved) {
    this.saved = saved;
  }

  @Get()
  @ApiOperation({ summary: 'Your saved items, latest first' })
  @ApiOkResponse({ type: SavedPageAnswer })
  @Bind(Member(), CheckedQuery(PageQuery))
  list(member, query) {
    return this.saved.list(member, query);
  }

  @Put(':id')
  @ApiOperation({ summary: 'Save an item' })
  @ApiOkResponse({ type: SavedAnswer })
  @Bind(Member(), PathId())
  save(member, { id }) {
    return this.saved.save(member, id);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Take an item off your saved ones' })
  @ApiOkResponse({ type: SavedAnswer })
  @Bind(Member(), PathId())
  remove(member, { id }) {
    return this.saved.remove(member, id);
  }
}
