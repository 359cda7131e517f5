import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Ip,
} from '@nestjs/common';
import {
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import { ProofDto } from '../accounts/dto/account.dto.js';
import { CheckedBody, Member } from '../http/route-decorators.js';
import { Delete } from '../http/write-routes.js';
import { DeletionService } from './deletion.service.js';
import { ExportAnswer } from './dto/export-answer.dto.js';
import { ExportService } from './export.service.js';

@Controller('api/me')
@Dependencies(ExportService, DeletionService)
export class OwnDataController {
  constructor(copies, deletion) {
    this.copies = copies;
    this.deletion = deletion;
  }

  @Get('export')
  @ApiOperation({ summary: 'Your data, with links to your photos' })
  @ApiOkResponse({ type: ExportAnswer })
  @Bind(Member())
  gather(member) {
    return this.copies.gather(member);
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({
    summary: 'Delete your account, with your password or a code',
  })
  @ApiNoContentResponse({
    description: 'It is gone, and every sign-in has ended',
  })
  @Bind(Member(), CheckedBody(ProofDto), Ip())
  deleteAccount(member, body, ip) {
    return this.deletion.deleteAccount(member, body, ip);
  }
}
