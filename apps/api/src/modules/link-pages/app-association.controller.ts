import { Controller, Get, NotFoundException } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { InjectEnvironment, type Environment } from '../../common/config/environment.js';
import { Authentication } from '../../common/http/authentication.decorator.js';

const APP_LINK_PATHS = ['/sign-in', '/plan/*', '/setup'];

/** The files by which iOS and Android verify that the app may open this host's links. */
@Controller('.well-known')
@Authentication('public')
@ApiExcludeController()
export class AppAssociationController {
  constructor(@InjectEnvironment() private readonly environment: Environment) {}

  @Get('apple-app-site-association')
  getAppleAssociation() {
    const { APPLE_APP_ID } = this.environment;
    if (!APPLE_APP_ID) throw new NotFoundException('APPLE_APP_ID is not set.');
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    return { applinks: { details: [{ appIDs: [APPLE_APP_ID], components }] } };
  }

  @Get('assetlinks.json')
  getAndroidAssociation() {
    const { ANDROID_PACKAGE_NAME, ANDROID_CERT_FINGERPRINTS } = this.environment;
    if (!ANDROID_PACKAGE_NAME || !ANDROID_CERT_FINGERPRINTS) {
      throw new NotFoundException('ANDROID_PACKAGE_NAME or ANDROID_CERT_FINGERPRINTS is not set.');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ];
  }
}
