// Usage: PrintParts CONTENT_TYPE < BODY
// Parses BODY once for each read length up to 100 bytes, because a socket test cannot choose where
// reads end. Prints one NUL-terminated result for each: "[name:data]" for each part, then
// "malformed" if the reader throws.

#include <iostream>
#include <iterator>

#include "core/MultipartReader.hpp"
#include "core/TransferError.hpp"

using namespace hearmark::transfer;

namespace {

void printParts(std::string_view contentType, std::string_view body, size_t maxReadLength) {
  MultipartReader reader(contentType, body.size(), [&](std::span<char> destination) {
    const size_t length =
        body.copy(destination.data(), std::min(destination.size(), maxReadLength));
    body.remove_prefix(length);
    return length;
  });
  while (const auto part = reader.readPartHeaders()) {
    std::string content;
    for (auto data = reader.readPartData(); !data.empty(); data = reader.readPartData()) {
      content.append(data);
    }
    std::cout << '[' << part->fileName << ':' << content << ']';
  }
}

}  // namespace

int main(int, char** arguments) {
  const std::string body(std::istreambuf_iterator<char>(std::cin), {});
  for (size_t maxReadLength = 1; maxReadLength <= 100; ++maxReadLength) {
    try {
      printParts(arguments[1], body, maxReadLength);
    } catch (const TransferError&) {
      std::cout << "malformed";
    }
    std::cout << '\0';
  }
}
