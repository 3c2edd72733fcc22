import * as fileSystem from '@dr.pogodin/react-native-fs';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';
import { androidWidgetHost, registerAndroidWidgets } from '@/adapters/widgets/android-widgets';
import { createCommandQueue } from '@/adapters/widgets/command-queue';
import { createIosWidgetHost } from '@/adapters/widgets/ios-widget-host';
import { createIosLinkSource } from '@/adapters/widgets/link-sources';
import { flushPromises } from '../support/phone';

const mockFiles = new Map();
const mockAssignments = new Map();
jest.mock('@dr.pogodin/react-native-fs', () => ({
  pathForGroup: async group => `/${group}`,
  mkdir: jest.fn(async () => {}),
  readdir: async directory => [...mockFiles.keys()].map(path => path.replace(`${directory}/`, '')),
  readFile: async path => mockFiles.get(path),
  writeFile: async (path, text) => void mockFiles.set(path, text),
  unlink: async path => void mockFiles.delete(path),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockAssignments.get(key) ?? null,
    setItem: async (key, value) => void mockAssignments.set(key, value),
    removeItem: async key => void mockAssignments.delete(key),
  }),
}));
// The library's own code builds the view tree; only its native module is replaced.
jest.mock('react-native-android-widget', () =>
  jest.requireActual('react-native-android-widget/src'),
);
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
  },
}));

const SHARED_DIRECTORY = '/group.app.roamleaf/shared';
const COMMAND = { id: 'A1', action: 'startVisit', timestamp: 1768384800000 };

function createFace(title) {
  const bars = [
    { height: 0, label: 'M' },
    { height: 1, label: 'T' },
  ];
  return {
    symbol: '💼',
    color: '#3F7FE0',
    title,
    total: '4 h',
    caption: 'Today',
    detail: 'Yesterday 8 h',
    bars,
    url: `roamleaf://${title}`,
    accessibilityLabel: title,
  };
}

const SNAPSHOT = {
  version: 1,
  createdAt: 0,
  widgets: ['Work', 'Food'].map(id => ({
    id,
    name: id,
    entries: [{ time: 0, value: createFace(id) }],
  })),
  unconfiguredFace: createFace('Unconfigured'),
  todayEntries: [],
};

beforeEach(() => {
  mockFiles.clear();
  mockAssignments.clear();
  jest.clearAllMocks();
});

describe('the command queue', () => {
  const addFile = (name, text) => mockFiles.set(`${SHARED_DIRECTORY}/commands/${name}`, text);

  it('reads a command until it is removed', async () => {
    const queue = createCommandQueue({});
    addFile('A1.json', JSON.stringify(COMMAND));

    const commands = await queue.readCommands();
    await queue.removeCommand('A1');

    expect([commands, await queue.readCommands()]).toEqual([[COMMAND], []]);
  });

  it('leaves a file that is still being written', async () => {
    addFile('A1.tmp', '{"id":');

    expect(await createCommandQueue({}).readCommands()).toEqual([]);
    expect(mockFiles.size).toBe(1);
  });

  it.each([
    '',
    '{"id":',
    JSON.stringify({ ...COMMAND, action: 'other' }),
    JSON.stringify({ ...COMMAND, id: 'B2' }),
  ])('deletes the malformed command %j', async text => {
    addFile('A1.json', text);

    expect(await createCommandQueue({}).readCommands()).toEqual([]);
    expect(mockFiles.size).toBe(0);
  });
});

describe('iOS', () => {
  it('writes the snapshot before it reloads the widgets', async () => {
    let textAtReload;
    const reloadWidgets = () => (textAtReload = mockFiles.get(`${SHARED_DIRECTORY}/widgets.json`));

    await createIosWidgetHost({ reloadWidgets }).publish(SNAPSHOT);

    expect(JSON.parse(textAtReload)).toEqual(SNAPSHOT);
  });

  it('keeps the snapshot out of backups', async () => {
    await createIosWidgetHost({ reloadWidgets() {} }).publish(SNAPSHOT);

    expect(fileSystem.mkdir).toHaveBeenCalledWith(SHARED_DIRECTORY, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('delivers a link once when it is both the initial link and signalled', async () => {
    const pendingUrls = ['roamleaf://today'];
    const system = {
      takePendingUrl: async () => pendingUrls.pop() ?? null,
      onUrlReceived: jest.fn(),
    };
    const listener = jest.fn();
    const source = createIosLinkSource(system);
    source.subscribe(listener);

    const initialUrl = await source.getInitialUrl();
    await system.onUrlReceived.mock.calls[0][0]();

    expect([initialUrl, listener.mock.calls]).toEqual(['roamleaf://today', []]);
  });
});

describe('Android', () => {
  const createInfo = (widgetId, width = 160) => ({
    widgetName: 'TrendWidget',
    widgetId,
    width,
    height: 160,
  });
  const listTexts = node =>
    node.props.text === undefined ? node.children.flatMap(listTexts) : [node.props.text];
  const listDrawnTrees = () => AndroidWidget.drawWidgetById.mock.calls.map(([trees]) => trees);

  function register(loadSnapshot = async () => SNAPSHOT) {
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
    registerAndroidWidgets({ loadSnapshot, staleFace: createFace('Stale'), Chooser: () => null });
    return {
      runTask: (widgetAction, info = createInfo(7)) =>
        registerTask.mock.calls[0][1]()({ widgetAction, ...info }),
      getChooserProps() {
        const screen = registerComponent.mock.calls[0][1]()({ widgetInfo: createInfo(7) });
        return screen.type(screen.props).props;
      },
    };
  }

  it('draws each placed widget with its own configuration, and an unassigned one with the first', async () => {
    mockAssignments.set('8', 'Food').set('9', 'Removed');
    AndroidWidget.getWidgetInfo.mockResolvedValue([7, 8, 9].map(id => createInfo(id)));

    await androidWidgetHost.publish(SNAPSHOT);
    await flushPromises();

    expect(listDrawnTrees().map(({ light }) => listTexts(light)[1])).toEqual([
      'Work',
      'Food',
      'Unconfigured',
    ]);
  });

  it.each([
    [160, ['💼', 'Work', '4 h', 'Today']],
    [320, ['💼', 'Work', '4 h', 'Today', 'Yesterday 8 h', 'M', 'T']],
  ])('lays out a widget that is %d dp wide', async (width, expectedTexts) => {
    await register().runTask('WIDGET_RESIZED', createInfo(7, width));

    expect(listTexts(listDrawnTrees()[0].light)).toEqual(expectedTexts);
  });

  it('draws a light and a dark card that open the link', async () => {
    await register().runTask('WIDGET_UPDATE');

    const click = { clickAction: 'OPEN_URI', clickActionData: { uri: 'roamleaf://Work' } };
    expect(listDrawnTrees()[0]).toMatchObject({
      light: { props: { ...click, backgroundColor: '#FFFFFF' } },
      dark: { props: { ...click, backgroundColor: '#19201D' } },
    });
  });

  it('draws the stale face when the figures cannot be loaded', async () => {
    await register(() => Promise.reject(new Error('database is locked'))).runTask('WIDGET_UPDATE');

    expect(listTexts(listDrawnTrees()[0].light)).toContain('Stale');
  });

  it('draws the chosen configuration and then places the widget', async () => {
    await register().getChooserProps().onChoose('Food');

    expect(listTexts(listDrawnTrees()[0].light)).toContain('Food');
    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'ok');
  });

  it('forgets the configuration of a deleted widget', async () => {
    mockAssignments.set('7', 'Food');

    await register().runTask('WIDGET_DELETED');

    expect(mockAssignments.size).toBe(0);
  });
});
