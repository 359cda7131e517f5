import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { PageQuery } from '../http/page.dto.js';
import { CheckedQuery, Member, PathId } from '../http/route-decorators.js';
import {
  ItemAnswer,
  ItemPageAnswer,
  LenderCardPageAnswer,
} from './dto/item-answer.dto.js';
import { OwnItemsQuery } from './dto/item.dto.js';
import { ItemsService } from './items.service.js';

@Controller('api')
@Dependencies(ItemsService)
export class ItemsController {
  constructor(items) {
    this.items = items;
  }

  @Get('items/:id')
  @ApiOperation({ summary: 'An item, with its owner and unavailable periods' })
  @ApiOkResponse({ type: ItemAnswer })
  @Bind(Member(), PathId())
  read(member, { id }) {
    return this.items.read(member, id);
  }

  @Get('me/items')
  @ApiOperation({
    summary:
      'Your items, newest first. With q, those whose title holds each word',
  })
  @ApiOkResponse({ type: ItemPageAnswer })
  @Bind(Member(), CheckedQuery(OwnItemsQuery))
  listOwn(member, query) {
    return this.items.listOwn(member, query);
  }

  @Get('users/:id/items')
  @ApiOperation({ summary: 'Cards for a lender’s active items, newest first' })
  @ApiOkResponse({ type: LenderCardPageAnswer })
  @Bind(Member(), PathId(), CheckedQuery(PageQuery))
  listOfLender(member, { id }, query) {
    return this.items.listOfLender(member, id, query);
  }
}
