import { Bind, Controller, Dependencies } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import {
  CheckedBody,
  Member,
  PathId,
  WriteId,
} from '../http/route-decorators.js';
import { Delete, Patch, Post } from '../http/write-routes.js';
import {
  ItemAnswer,
  ItemStatusesAnswer,
} from '../items/dto/item-answer.dto.js';
import { ItemChangesDto, NewItemDto, StatusesDto } from './dto/listing.dto.js';
import { ListingsService } from './listings.service.js';

@Controller('api')
@Dependencies(ListingsService)
export class ListingsController {
  constructor(listings) {
    this.listings = listings;
  }

  @Post('items')
  @ApiOperation({ summary: 'Publish an item' })
  @ApiCreatedResponse({ type: ItemAnswer })
  @Bind(Member(), WriteId(), CheckedBody(NewItemDto))
  publish(member, id, body) {
    return this.listings.publish(member, id, body);
  }

  @Patch('items/:id')
  @ApiOperation({ summary: 'Edit, pause or resume your item' })
  @ApiOkResponse({ type: ItemAnswer })
  @Bind(Member(), PathId(), CheckedBody(ItemChangesDto))
  edit(member, { id }, body) {
    return this.listings.edit(member, id, body);
  }

  @Patch('me/items')
  @ApiOperation({
    summary: 'Pause or resume several of your items, all or none',
  })
  @ApiOkResponse({ type: ItemStatusesAnswer })
  @Bind(Member(), CheckedBody(StatusesDto))
  setStatuses(member, body) {
    return this.listings.setStatuses(member, body);
  }

  @Delete('items/:id')
  @ApiOperation({ summary: 'Delete your item' })
  @ApiOkResponse({ type: ItemAnswer })
  @Bind(Member(), PathId())
  remove(member, { id }) {
    return this.listings.remove(member, id);
  }
}
