{
  "targets": [
    {
      "target_name": "core",
      "include_dirs": ["../../modules/midi/cpp", "../../node_modules/node-addon-api"],
      "defines": ["NAPI_CPP_EXCEPTIONS", "NODE_ADDON_API_CPP_EXCEPTIONS_ALL"],
      "sources": [
        "binding.cpp",
        "../../modules/midi/cpp/common/EventBuffer.cpp",
        "../../modules/midi/cpp/common/EventDispatcher.cpp",
        "../../modules/midi/cpp/common/Player.cpp",
        "../../modules/midi/cpp/host/HostPlayer.cpp",
        "../../modules/midi/cpp/host/HostTimeline.cpp",
        "../../modules/midi/cpp/standalone/OutputRouter.cpp",
        "../../modules/midi/cpp/standalone/RealTimeThread.cpp",
        "../../modules/midi/cpp/standalone/StandalonePlayer.cpp"
      ],
      "cflags_cc": ["-std=c++20", "-fexceptions"],
      "xcode_settings": {
        "CLANG_CXX_LANGUAGE_STANDARD": "c++20",
        "GCC_ENABLE_CPP_EXCEPTIONS": "YES",
        "MACOSX_DEPLOYMENT_TARGET": "13.3"
      }
    }
  ]
}
