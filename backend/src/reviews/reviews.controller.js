import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { PageQuery } from '../http/page.dto.js';
import {
  CheckedBody,
  CheckedQuery,
  Member,
  PathId,
  WriteId,
} from '../http/route-decorators.js';
import { Post } from '../http/write-routes.js';
import { ReviewAnswer, ReviewPageAnswer } from './dto/review-answer.dto.js';
import { ReviewDto } from './dto/review.dto.js';
import { ReviewsService } from './reviews.service.js';

@Controller('api')
@Dependencies(ReviewsService)
export class ReviewsController {
  constructor(reviews) {
    this.reviews = reviews;
  }

  @Post('bookings/:id/reviews')
  @ApiOperation({ summary: 'Review a completed booking, once' })
  @ApiCreatedResponse({ type: ReviewAnswer })
  @Bind(Member(), WriteId(), PathId(), CheckedBody(ReviewDto))
  post(member, reviewId, { id }, body) {
    return this.reviews.post(member, reviewId, id, body);
  }

  @Get('users/:id/reviews')
  @ApiOperation({
    summary: 'Reviews of a member, as lender or borrower, newest first',
  })
  @ApiOkResponse({ type: ReviewPageAnswer })
  @Bind(PathId(), CheckedQuery(PageQuery))
  listOfMember({ id }, query) {
    return this.reviews.listOfMember(id, query);
  }

  @Get('items/:id/reviews')
  @ApiOperation({ summary: 'An item’s reviews, newest first' })
  @ApiOkResponse({ type: ReviewPageAnswer })
  @Bind(PathId(), CheckedQuery(PageQuery))
  listOfItem({ id }, query) {
    return this.reviews.listOfItem(id, query);
  }
}
