import type {
  CameraReport,
  NewsReport,
  StatusReport,
  TiltReport,
} from '../../src/types/observatory';
import type { FakeServices } from '../createFakeServices';

interface Reports {
  status: StatusReport;
  news: NewsReport;
  tilt: TiltReport;
  cameras: CameraReport;
}

/** Answers the server's read routes from `reports`. */
export function serveReports({ network }: FakeServices, reports: Partial<Reports>): void {
  for (const [name, report] of Object.entries(reports)) {
    network.addRoute(`/${name}`, () => Response.json(report));
  }
}
