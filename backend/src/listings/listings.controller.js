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
import { ItemAnswer } from '../items/dto/item-answer.dto.js';
import { ItemChangesDto, NewItemDto } from './dto/listing.dto.js';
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

  @Delete('items/:id')
  @ApiOperation({ summary: 'Delete your item' })
  @ApiOkResponse({ type: ItemAnswer })
  @Bind(Member(), PathId())
  remove(member, { id }) {
    return this.listings.remove(member, id);
  }
}
