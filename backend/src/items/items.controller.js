import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PageQuery } from '../common/page.dto.js';
import {
  CheckedBody,
  CheckedQuery,
  Member,
  PathId,
  WriteId,
} from '../common/route-decorators.js';
import { Delete, Patch, Post } from '../common/write-routes.js';
import { ItemChangesDto, NewItemDto } from './dto/item.dto.js';
import { Items } from './items.service.js';
import { Listings } from './listings.service.js';

@Controller('api')
@Dependencies(Items, Listings)
export class ItemsController {
  constructor(items, listings) {
    this.items = items;
    this.listings = listings;
  }

  @Post('items')
  @ApiOperation({ summary: 'Publish an item' })
  @Bind(Member(), WriteId(), CheckedBody(NewItemDto))
  publish(member, id, body) {
    return this.listings.publish(member, id, body);
  }

  @Get('items/:id')
  @ApiOperation({ summary: 'An item, with its owner and unavailable periods' })
  @Bind(Member(), PathId())
  read(member, { id }) {
    return this.items.read(member, id);
  }

  @Patch('items/:id')
  @ApiOperation({ summary: 'Edit, pause or resume your item' })
  @Bind(Member(), PathId(), CheckedBody(ItemChangesDto))
  edit(member, { id }, body) {
    return this.listings.edit(member, id, body);
  }

  @Delete('items/:id')
  @ApiOperation({ summary: 'Delete your item' })
  @Bind(Member(), PathId())
  remove(member, { id }) {
    return this.listings.remove(member, id);
  }

  @Get('me/items')
  @ApiOperation({ summary: 'Your items, newest first' })
  @Bind(Member(), CheckedQuery(PageQuery))
  listOwn(member, query) {
    return this.items.listOwn(member, query);
  }

  @Get('users/:id/items')
  @ApiOperation({ summary: 'Cards for a lender’s active items, newest first' })
  @Bind(Member(), PathId(), CheckedQuery(PageQuery))
  listOfLender(member, { id }, query) {
    return this.items.listOfLender(member, id, query);
  }
}
