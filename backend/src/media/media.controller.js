import { extname } from 'node:path';
import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Res,
  UploadedFile,
  UseGuards,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import {
  CheckedBody,
  CheckedPath,
  CheckedQuery,
  Member,
  Open,
} from '../http/route-decorators.js';
import { CACHE_FOREVER } from '../http/web-build.js';
import { Post } from '../http/write-routes.js';
import { PHOTO_FILE, PhotoAnswer } from './dto/media-answer.dto.js';
import {
  PhotoPath,
  SignatureQuery,
  UPLOAD_FORM,
  UploadDto,
} from './dto/media.dto.js';
import { MediaService } from './media.service.js';
import { ReceivePhotoGuard } from './receive-photo.guard.js';

@Controller()
@Dependencies(MediaService)
export class MediaController {
  constructor(media) {
    this.media = media;
  }

  @Post('api/media')
  @UseGuards(ReceivePhotoGuard)
  @ApiOperation({ summary: 'Upload a photo' })
  @ApiConsumes('multipart/form-data')
  @ApiBody(UPLOAD_FORM)
  @ApiCreatedResponse({ type: PhotoAnswer })
  @Bind(Member(), CheckedBody(UploadDto), UploadedFile())
  upload(member, { purpose }, file) {
    return this.media.upload(member, purpose, file);
  }

  @Get('media/:name')
  @Open()
  @ApiOperation({
    summary:
      'A photo. Chat and claim photos need the signature that their URL came with',
  })
  @ApiOkResponse(PHOTO_FILE)
  @Bind(CheckedPath(PhotoPath), CheckedQuery(SignatureQuery), Res())
  async read({ name }, signature, response) {
    const { bytes, restricted } = await this.media.read(name, signature);
    // A browser's cache would keep a private photo for the next member on the device.
    response
      .set('Cache-Control', restricted ? 'no-store' : CACHE_FOREVER)
      .type(extname(name))
      .send(bytes);
  }
}
